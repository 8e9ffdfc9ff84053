import { inOrder } from '../domain/order';
import type { RoomPrefs } from '../domain/prefs';
import type { ShownRoom } from '../domain/rooms';
import type { PhotoProblem } from '../services/photos/Photos';
import type { Services } from '../services/Services';
import type { Stores } from './createStores';
import { deletePhotos } from './photoFiles';

export interface RoomEdits {
  reorderRooms: (roomIds: string[]) => void;
  arrangeTiles: (room: ShownRoom, accessoryIds: string[], hiddenIds: string[]) => void;
  setAccent: (roomId: string, accentColor: string) => void;
  /** Keeps the old photo unless the new one is stored and saved. */
  pickPhoto: (roomId: string) => Promise<PhotoProblem | null>;
  removePhoto: (roomId: string) => Promise<void>;
}

export function createRoomEdits(
  { photos }: Services,
  { accessories, prefs }: Pick<Stores, 'accessories' | 'prefs'>,
): RoomEdits {
  function updateRoom(roomId: string, change: Partial<RoomPrefs>): Promise<boolean> {
    const updatedAt = new Date().toISOString();
    const rooms = prefs
      .getState()
      .rooms.map((room) => (room.roomId === roomId ? { ...room, ...change, updatedAt } : room));
    return prefs.update({ rooms });
  }

  async function setPhoto(roomId: string, photoPath: string | null): Promise<void> {
    const old = prefs.getState().rooms.find((room) => room.roomId === roomId)?.photoPath;
    await updateRoom(roomId, { photoPath });
    const isUsed = prefs.saved().some(({ rooms }) => rooms.some((room) => room.photoPath === old));
    if (old && !isUsed) deletePhotos(photos, (path) => path === old);
  }

  return {
    reorderRooms(roomIds) {
      void prefs.update({ rooms: inOrder(prefs.getState().rooms, roomIds, (room) => room.roomId) });
    },
    arrangeTiles(room, accessoryIds, hiddenIds) {
      const elsewhere = prefs.getState().tiles.filter(({ roomId }) => roomId !== room.id);
      const here = accessories.pick(accessoryIds).map(({ id, name }) => ({
        accessoryId: id,
        name,
        roomId: room.id,
        roomName: room.name,
        hidden: hiddenIds.includes(id),
      }));
      void prefs.update({ tiles: [...elsewhere, ...here] });
    },
    setAccent: (roomId, accentColor) => void updateRoom(roomId, { accentColor }),
    async pickPhoto(roomId) {
      const pick = await photos.pick();
      if (pick.status !== 'picked') return pick.status === 'cancelled' ? null : pick.status;
      await setPhoto(roomId, pick.path);
      return null;
    },
    removePhoto: (roomId) => setPhoto(roomId, null),
  };
}
