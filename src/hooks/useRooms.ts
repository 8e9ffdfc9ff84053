import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { Accessory } from '../domain/accessory';
import { inTileOrder } from '../domain/order';
import type { ShownRoom } from '../domain/rooms';
import type { Navigation } from '../navigation/routes';
import { useStores } from './useApp';

export function useRooms(): ShownRoom[] {
  return useStore(useStores().rooms, ({ list }) => list);
}

export function useRoom(id: string | undefined): ShownRoom | undefined {
  return useStore(useStores().rooms, ({ byId }) => (id ? byId.get(id) : undefined));
}

export function useSelectedRoom(): ShownRoom | undefined {
  return useRoom(useStore(useStores().rooms, ({ selectedId }) => selectedId ?? undefined));
}

export function useIsSelected(roomId: string): boolean {
  return useStore(useStores().rooms, ({ selectedId }) => selectedId === roomId);
}

export function useRoomTiles(room: ShownRoom): { ordered: Accessory[]; hiddenIds: string[] } {
  const all = useStore(useStores().prefs, ({ tiles }) => tiles);
  const tiles = all.filter(({ roomId }) => roomId === room.id);
  return {
    ordered: inTileOrder(room.accessories, tiles),
    hiddenIds: tiles.filter((tile) => tile.hidden).map((tile) => tile.accessoryId),
  };
}

interface RoomActions {
  choose: (roomId: string) => void;
  /** Goes to the room from any screen, with its panel open and the tile, if any, pointed out. */
  reveal: (roomId: string, accessoryId?: string) => void;
}

/** What a tap on a room does. Past the free limit, each opens Upgrade instead. */
export function useRoomActions(): RoomActions {
  const { rooms, settings } = useStores();
  const navigation = useNavigation<Navigation>();

  return {
    choose(roomId) {
      if (rooms.isUsable(roomId)) rooms.select(roomId);
      else navigation.navigate('Upgrade', { roomId });
    },
    reveal(roomId, accessoryId) {
      if (!rooms.isUsable(roomId)) return navigation.navigate('Upgrade', { roomId, accessoryId });
      rooms.select(roomId, accessoryId);
      settings.update({ panelExpanded: true });
      navigation.popTo('Rooms');
    },
  };
}
