import { nextAccent } from './accents';
import type { Accessory } from './accessory';
import { indexById } from './collections';
import { visibleRooms, type Listing, type Room, type Scene } from './home';
import type { Favorite, HomePrefs, RoomPrefs, TilePrefs } from './prefs';
import { relink } from './relink';

interface Listed {
  rooms: Map<string, Room>;
  accessories: Map<string, Accessory>;
  scenes: Map<string, Scene>;
  /** HomeKit answers with empty lists while it syncs, and those prove nothing gone. */
  provesAbsence: boolean;
}

/** Brings a home's preferences up to date with a listing of that home. */
export function reconcile(stored: HomePrefs, listing: Listing, now: string): HomePrefs {
  const prefs = relink(stored, listing);
  const listed: Listed = {
    rooms: indexById(listing.rooms),
    accessories: indexById(listing.accessories),
    scenes: indexById(listing.scenes),
    provesAbsence: listing.rooms.length > 0 && listing.accessories.length > 0,
  };
  const keptRooms = prefs.rooms.flatMap((row) => refreshRoom(row, listed) ?? []);
  return {
    ...prefs,
    name: listing.home.name,
    rooms: addNewRooms(keptRooms, listing, now),
    tiles: refreshTiles(prefs.tiles, listed),
    favorites: prefs.favorites.flatMap((row) => refreshFavorite(row, listed) ?? []),
  };
}

function refreshRoom(row: RoomPrefs, listed: Listed): RoomPrefs | null {
  const room = listed.rooms.get(row.roomId);
  if (!room) return listed.provesAbsence ? null : row;
  return { ...row, name: room.name };
}

function addNewRooms(known: RoomPrefs[], listing: Listing, now: string): RoomPrefs[] {
  const knownIds = new Set(known.map((row) => row.roomId));
  const added = visibleRooms(listing).filter(({ id }) => !knownIds.has(id));
  if (known.length === 0) {
    // The first two rooms are the free ones, so they should be worth having.
    const controls = listing.accessories.filter(({ kind }) => kind !== 'other');
    const useful = new Set(controls.map(({ roomId }) => roomId));
    added.sort((a, b) => Number(useful.has(b.id)) - Number(useful.has(a.id)));
  }

  const rows = [...known];
  for (const { id, name } of added) {
    const accentColor = nextAccent(rows.map((row) => row.accentColor));
    rows.push({ roomId: id, name, photoPath: null, accentColor, updatedAt: now });
  }
  return rows;
}

/** The row with its control's present name and room, or null once the control is gone. */
function follow<Row extends TilePrefs | Favorite>(
  row: Row,
  id: string,
  listed: Listed,
): Row | null {
  const accessory = listed.accessories.get(id);
  if (!accessory) return listed.provesAbsence ? null : row;
  const room = listed.rooms.get(accessory.roomId);
  return room ? { ...row, name: accessory.name, roomId: room.id, roomName: room.name } : row;
}

function refreshTiles(rows: TilePrefs[], listed: Listed): TilePrefs[] {
  return rows.flatMap((row) => {
    const next = follow(row, row.accessoryId, listed);
    // A place in one room's order means nothing in another, but hidden stays hidden.
    return next && (next.roomId === row.roomId || row.hidden || isRelinked(row, next, listed))
      ? next
      : [];
  });
}

function refreshFavorite(row: Favorite, listed: Listed): Favorite | null {
  if (row.targetType === 'scene') {
    const scene = listed.scenes.get(row.targetId);
    if (scene) return { ...row, name: scene.name };
    return listed.provesAbsence && listed.scenes.size > 0 ? null : row;
  }

  const next = follow(row, row.targetId, listed);
  if (!next?.roomId || !row.roomId) return next;
  const roomWasDeleted = !listed.rooms.has(row.roomId) && !isRelinked(row, next, listed);
  return roomWasDeleted && listed.rooms.get(next.roomId)?.isDefault ? null : next;
}

/** Whether the row is in the same room as before, under that room's new id. */
function isRelinked<Row extends TilePrefs | Favorite>(
  row: Row,
  next: Row,
  listed: Listed,
): boolean {
  return row.roomId !== null && !listed.rooms.has(row.roomId) && row.roomName === next.roomName;
}
