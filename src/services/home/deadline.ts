import pTimeout from 'p-timeout';
import { HomeError } from './HomeGateway';

const DEADLINE_MS = 10_000;

export function withDeadline<Result>(call: Promise<Result>): Promise<Result> {
  return pTimeout(call, {
    milliseconds: DEADLINE_MS,
    fallback: () => Promise.reject(new HomeError('noAnswer')),
  });
}
