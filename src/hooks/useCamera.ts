import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Snapshot } from '../services/home/HomeGateway';
import type { Feed } from '../store/cameras';
import { useStores } from './useApp';
import { useIsInView } from './useEnvironment';

const REFRESH_MS = 10_000;

/** A camera's latest snapshot, refreshed only while someone can see it. */
export function useSnapshot(id: string, { paused } = { paused: false }): Snapshot | undefined {
  const { cameras } = useStores();
  const isWanted = useIsInView() && !paused;

  useEffect(() => {
    if (!isWanted) return;
    void cameras.refreshSnapshot(id);
    const timer = setInterval(() => void cameras.refreshSnapshot(id), REFRESH_MS);
    return () => clearInterval(timer);
  }, [cameras, id, isWanted]);

  return useStore(cameras, (snapshots) => snapshots[id]);
}

/** A camera's live stream, which runs only while someone can see it. */
export function useFeed(id: string): Feed {
  const { cameras } = useStores();
  const isInView = useIsInView();
  const [feed, setFeed] = useState<Feed>({ status: 'connecting' });
  useEffect(() => (isInView ? cameras.stream(id, setFeed) : undefined), [cameras, id, isInView]);
  return feed;
}
