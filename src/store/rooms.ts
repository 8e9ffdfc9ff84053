import { createStore, type StoreApi } from 'zustand';
import { indexById } from '../domain/collections';
import type { Listing } from '../domain/home';
import { showRooms, type ShownRoom } from '../domain/rooms';
import type { Stores } from './createStores';

interface Rooms {
  listing: Listing | null;
  list: ShownRoom[];
  byId: Map<string, ShownRoom>;
  selectedId: string | null;
  /** The tile that a search result or a link led to. A new object each time, so repeats show. */
  spotlight: { accessoryId: string } | null;
}

export interface RoomsStore extends StoreApi<Rooms> {
  show: (listing: Listing | null) => void;
  select: (roomId: string, accessoryId?: string) => void;
  endSpotlight: () => void;
  /** The room exists and is within the free limit. */
  isUsable: (roomId: string) => boolean;
}

export function createRoomsStore({
  prefs,
  pro,
  settings,
}: Pick<Stores, 'prefs' | 'pro' | 'settings'>): RoomsStore {
  const store = createStore<Rooms>(() => ({
    listing: null,
    list: [],
    byId: new Map(),
    selectedId: null,
    spotlight: null,
  }));

  function show(listing: Listing | null): void {
    const list = listing
      ? showRooms(listing, prefs.getState().rooms, pro.getState().proUnlocked)
      : [];
    const byId = indexById(list);
    const wanted = [store.getState().selectedId, settings.getState().lastRoomId, list[0]?.id];
    const selectedId = wanted.find((id) => id && byId.has(id)) ?? null;
    store.setState({ listing, list, byId, selectedId });
  }

  prefs.subscribe((now, before) => {
    if (now.rooms !== before.rooms) show(store.getState().listing);
  });
  pro.subscribe((now, before) => {
    if (now.proUnlocked !== before.proUnlocked) show(store.getState().listing);
  });

  return {
    ...store,
    show,
    select(roomId, accessoryId) {
      if (!store.getState().byId.has(roomId)) return;
      store.setState({ selectedId: roomId, spotlight: accessoryId ? { accessoryId } : null });
      settings.update({ lastRoomId: roomId });
    },
    endSpotlight: () => store.setState({ spotlight: null }),
    isUsable: (roomId) => store.getState().byId.get(roomId)?.locked === false,
  };
}
