import { useStore } from 'zustand';
import { isActive, type Accessory, type LiveAccessory } from '../domain/accessory';
import { KIND_ORDER } from '../domain/kinds';
import type { Favorite } from '../domain/prefs';
import type { ShownRoom } from '../domain/rooms';
import { matchesAll, searchText, searchWords } from '../domain/search';
import type { SearchFilter } from '../domain/settings';
import { t } from '../i18n';
import { useAccessoriesBy } from './useAccessories';
import { useStores } from './useApp';
import { useRooms } from './useRooms';

interface Entry<Item> {
  item: Item;
  text: string;
}

function indexRooms(rooms: ShownRoom[]): Entry<ShownRoom>[] {
  return rooms.map((item) => ({ item, text: searchText(item.name) }));
}

function indexAccessories(rooms: Entry<ShownRoom>[]): Entry<Accessory>[] {
  const kinds = new Map(KIND_ORDER.map((kind) => [kind, searchText(t(`kind.${kind}`))]));
  return rooms.flatMap((room) =>
    room.item.accessories.map((item) => ({
      item,
      text: `${searchText(item.name)} ${room.text} ${kinds.get(item.kind)}`,
    })),
  );
}

function filteredTraits(accessory: LiveAccessory): string {
  return `${isActive(accessory)} ${accessory.reachable}`;
}

/** The ids that a filter lets through, or null for all. */
function idsPassing(
  filter: SearchFilter,
  live: LiveAccessory[],
  favorites: Favorite[],
): Set<string> | null {
  switch (filter) {
    case 'all':
      return null;
    case 'active':
      return new Set(live.filter(isActive).map(({ id }) => id));
    case 'offline':
      return new Set(live.filter(({ reachable }) => !reachable).map(({ id }) => id));
    case 'favorites':
      return new Set(favorites.map(({ targetId }) => targetId));
  }
}

/** Apart from the query, so that a keystroke reuses it. */
function useCandidates(filter: SearchFilter): {
  rooms: Entry<ShownRoom>[];
  accessories: Entry<Accessory>[];
} {
  const rooms = indexRooms(useRooms());
  const accessories = indexAccessories(rooms);
  const live = useAccessoriesBy(filteredTraits);
  const favorites = useStore(useStores().prefs, (home) => home.favorites);
  const ids = idsPassing(filter, live, favorites);
  if (!ids) return { rooms, accessories };
  return { rooms: [], accessories: accessories.filter(({ item }) => ids.has(item.id)) };
}

function matching<Item>(entries: Entry<Item>[], words: string[]): Item[] {
  return entries.filter(({ text }) => matchesAll(text, words)).map(({ item }) => item);
}

export function useSearch(
  query: string,
  filter: SearchFilter,
): { rooms: ShownRoom[]; accessories: Accessory[] } {
  const { rooms, accessories } = useCandidates(filter);
  const words = searchWords(query);
  return { rooms: matching(rooms, words), accessories: matching(accessories, words) };
}
