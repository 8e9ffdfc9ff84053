import { z } from 'zod';
import { HomeError, type HomeFailure } from './HomeGateway';

/** The `HMError` cases that the app tells apart. Any other is a refusal. */
export const FAILURES: Record<string, HomeFailure> = {
  homeAccessNotAuthorized: 'denied',
  accessoryNotReachable: 'noAnswer',
  bridgedAccessoryNotReachable: 'noAnswer',
  accessoryPoweredOff: 'noAnswer',
  accessoryCommunicationFailure: 'noAnswer',
  communicationFailure: 'noAnswer',
  operationTimedOut: 'noAnswer',
  timedOutWaitingForAccessory: 'noAnswer',
  readWriteFailure: 'noAnswer',
  actionSetExecutionPartialSuccess: 'partial',
};

const nativeError = z.object({ code: z.string() }).catch({ code: '' });

/** Runs a native call, and turns whatever it throws into a `HomeError`. */
export async function callNative<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw new HomeError(FAILURES[nativeError.parse(error).code] ?? 'refused', String(error));
  }
}
