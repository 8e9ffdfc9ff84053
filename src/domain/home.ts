import type { Accessory } from './accessory';

export interface Home {
  id: string;
  name: string;
  isPrimary: boolean;
}

export interface Room {
  id: string;
  homeId: string;
  name: string;
  /** HomeKit's Default Room, which holds whatever has no other. */
  isDefault: boolean;
}

export interface Scene {
  id: string;
  homeId: string;
  name: string;
  roomIds: string[];
  /** It unlocks a lock, opens a door or disarms an alarm. */
  lowersSecurity: boolean;
}

/** One complete, successful listing of a home. */
export interface Listing {
  home: Home;
  rooms: Room[];
  accessories: Accessory[];
  scenes: Scene[];
}

export function visibleRooms({ rooms, accessories }: Listing): Room[] {
  return rooms.filter(
    (room) => !room.isDefault || accessories.some(({ roomId }) => roomId === room.id),
  );
}

export function scenesForRoom(scenes: Scene[], roomId: string): Scene[] {
  const touchesRoom = (scene: Scene): boolean => scene.roomIds.includes(roomId);
  return [...scenes.filter(touchesRoom), ...scenes.filter((scene) => !touchesRoom(scene))];
}
