import { useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { useStores } from './useApp';

/** How many accessories are active, in one room or the whole home. A tapped tile draws first. */
export function useActiveCount(roomId?: string): number {
  const count = useStore(useStores().status, ({ active, activeByRoom }) =>
    roomId ? (activeByRoom[roomId] ?? 0) : active,
  );
  return useDeferredValue(count);
}
