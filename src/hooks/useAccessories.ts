import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { LiveAccessory } from '../domain/accessory';
import { stopAll } from '../store/timing';
import { useStores } from './useApp';

export function useAccessory(id: string): LiveAccessory | undefined {
  const { accessories } = useStores();
  return useSyncExternalStore(
    (onChange) => accessories.watch(id, onChange),
    () => accessories.get(id),
  );
}

/** One figure about a few accessories. */
export function useFigure<Figure extends number | boolean | null>(
  ids: string[],
  figureOf: (accessories: LiveAccessory[]) => Figure,
): Figure {
  const { accessories } = useStores();
  return useSyncExternalStore(
    (onChange) => stopAll(ids.map((id) => accessories.watch(id, onChange))),
    () => figureOf(accessories.pick(ids)),
  );
}

/** The whole home, for a list to filter or sort by one trait. Only that trait is kept current. */
export function useAccessoriesBy(traitOf: (accessory: LiveAccessory) => unknown): LiveAccessory[] {
  const { accessories } = useStores();
  const [all, refresh] = useReducer(accessories.all, undefined, accessories.all);

  useEffect(() => {
    refresh();
    return stopAll([
      accessories.onLoad(refresh),
      accessories.onChange((after, before) => traitOf(after) !== traitOf(before) && refresh()),
    ]);
  }, [accessories, traitOf]);

  return all;
}

export function useIsPinned(id: string): boolean {
  return useStore(useStores().prefs, ({ favorites }) =>
    favorites.some(({ targetId }) => targetId === id),
  );
}
