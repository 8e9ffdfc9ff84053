import type { Unsubscribe } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand';
import { withDeadline } from '../services/home/deadline';
import type { Snapshot } from '../services/home/HomeGateway';
import { ignore } from '../services/ignore';
import type { Services } from '../services/Services';

export type Feed = { status: 'connecting' | 'ended' } | { status: 'live'; handle: string };

/** Each camera's latest snapshot, by accessory id. */
export interface CameraStore extends StoreApi<Record<string, Snapshot>> {
  /** A failure keeps the last snapshot, whose age then tells the story. */
  refreshSnapshot: (id: string) => Promise<void>;
  stream: (id: string, onFeed: (feed: Feed) => void) => Unsubscribe;
}

export function createCameraStore({ gateway }: Services): CameraStore {
  const store = createStore<Record<string, Snapshot>>(() => ({}));
  const requests = new Map<string, Promise<void>>();

  function refreshSnapshot(id: string): Promise<void> {
    const request =
      requests.get(id) ??
      withDeadline(gateway.snapshot(id).then((snapshot) => store.setState({ [id]: snapshot })))
        .catch(ignore)
        .finally(() => requests.delete(id));
    requests.set(id, request);
    return request;
  }

  return {
    ...store,
    refreshSnapshot,
    stream(id, onFeed) {
      let isWanted = true;
      let isRunning = true;
      const snapshot = refreshSnapshot(id);
      const stream = gateway.cameraStream(id, () => end());

      function stop(): void {
        if (isRunning) stream.stop();
        isRunning = false;
      }

      function end(): void {
        stop();
        if (isWanted) onFeed({ status: 'ended' });
      }

      withDeadline(stream.started).then(
        (handle) => isRunning && onFeed({ status: 'live', handle }),
        // A camera that can't stream is not unavailable while its snapshot may still come.
        () => snapshot.then(end),
      );

      return () => {
        isWanted = false;
        stop();
        onFeed({ status: 'connecting' });
      };
    },
  };
}
