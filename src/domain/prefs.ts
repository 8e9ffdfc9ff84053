// Each row keeps its last known names, because HomeKit's ids can differ after a restore.

export interface RoomPrefs {
  roomId: string;
  name: string;
  /** Relative to the document directory, which moves with every app update. */
  photoPath: string | null;
  accentColor: string;
  updatedAt: string;
}

export interface TilePrefs {
  accessoryId: string;
  name: string;
  roomId: string;
  roomName: string;
  hidden: boolean;
}

export interface Favorite {
  id: string;
  targetType: 'accessory' | 'scene';
  targetId: string;
  name: string;
  /** Null for a scene. */
  roomId: string | null;
  roomName: string | null;
  createdAt: string;
}

/** All that the user chose for one home. Each list is in the user's order. */
export interface HomePrefs {
  homeId: string;
  name: string;
  /** The stored home that these were copied from when its id changed. */
  copiedFrom: string | null;
  rooms: RoomPrefs[];
  /** Only for rooms that the user has edited. */
  tiles: TilePrefs[];
  favorites: Favorite[];
}

export const NO_PREFS: HomePrefs = {
  homeId: '',
  name: '',
  copiedFrom: null,
  rooms: [],
  tiles: [],
  favorites: [],
};
