import type { Unsubscribe } from 'nanoevents';
import PQueue from 'p-queue';

export function sleep(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

export function stopAll(stops: Unsubscribe[]): Unsubscribe {
  return () => stops.forEach((stop) => stop());
}

/**
 * Talks to a few devices at a time, so that a bridge isn't flooded. A slow task gives up its place
 * and carries on, while its `add` rejects.
 */
export function createDeviceQueue(): PQueue {
  return new PQueue({ concurrency: 4, timeout: 1000 });
}
