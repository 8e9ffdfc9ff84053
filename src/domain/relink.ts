import { groupBy, indexById, only } from './collections';
import type { Home, Listing } from './home';
import { NO_PREFS, type HomePrefs } from './prefs';

interface Named {
  id: string;
  name: string;
}

/** Pairs each vanished id with the new id of the same name, where both sides have just one. */
function matchByName(stored: Named[], listed: Named[]): Map<string, string> {
  const storedById = indexById(stored);
  const listedById = indexById(listed);
  const nameOf = ({ name }: Named): string => name;
  const vanished = groupBy(
    [...storedById.values()].filter(({ id }) => !listedById.has(id)),
    nameOf,
  );
  const arrived = groupBy(
    listed.filter(({ id }) => !storedById.has(id)),
    nameOf,
  );

  const newIds = new Map<string, string>();
  for (const [name, namesakes] of vanished) {
    const before = only(namesakes);
    const after = only(arrived.get(name));
    if (before && after) newIds.set(before.id, after.id);
  }
  return newIds;
}

/** The new id of each stored home that has come back under another. */
export function relinkHomes(stored: HomePrefs[], homes: Home[]): Map<string, string> {
  const copied = new Set(stored.map((prefs) => prefs.copiedFrom));
  const listed = indexById(homes);
  const candidates = stored.filter(({ homeId }) => listed.has(homeId) || !copied.has(homeId));
  return matchByName(
    candidates.map(({ homeId, name }) => ({ id: homeId, name })),
    homes,
  );
}

/**
 * A home's own preferences, or a copy of those it had under an earlier id. The original stays,
 * because it may belong to a namesake that is only missing for now.
 */
export function prefsFor(home: Home, homes: Home[], stored: HomePrefs[]): HomePrefs {
  const own = stored.find(({ homeId }) => homeId === home.id);
  if (own) return own;
  const newIds = relinkHomes(stored, homes);
  const earlier = stored.find(({ homeId }) => newIds.get(homeId) === home.id);
  return { ...(earlier ?? NO_PREFS), homeId: home.id, copiedFrom: earlier?.homeId ?? null };
}

function relinkAccessories(prefs: HomePrefs, listing: Listing): Map<string, string> {
  const rooms = indexById(listing.rooms);
  // While its room's id stands, a missing control was deleted, and a namesake is not its heir.
  const stranded = [
    ...prefs.tiles.map((tile) => ({ ...tile, id: tile.accessoryId })),
    ...prefs.favorites.map((favorite) => ({ ...favorite, id: favorite.targetId })),
  ].filter(({ roomId }) => roomId !== null && !rooms.has(roomId));
  if (stranded.length === 0) return new Map();

  return matchByName(
    stranded.map(({ id, roomName, name }) => ({ id, name: JSON.stringify([roomName, name]) })),
    listing.accessories.map(({ id, roomId, name }) => ({
      id,
      name: JSON.stringify([rooms.get(roomId)?.name, name]),
    })),
  );
}

/** Points rows whose ids vanished at the rooms, controls and scenes that now bear their names. */
export function relink(prefs: HomePrefs, listing: Listing): HomePrefs {
  const storedRooms = prefs.rooms.map(({ roomId, name }) => ({ id: roomId, name }));
  const storedScenes = prefs.favorites
    .filter(({ targetType }) => targetType === 'scene')
    .map(({ targetId, name }) => ({ id: targetId, name }));
  const newIds = new Map([
    ...matchByName(storedRooms, listing.rooms),
    ...matchByName(storedScenes, listing.scenes),
    ...relinkAccessories(prefs, listing),
  ]);
  const renew = (id: string): string => newIds.get(id) ?? id;

  return {
    ...prefs,
    rooms: prefs.rooms.map((room) => ({ ...room, roomId: renew(room.roomId) })),
    tiles: prefs.tiles.map((tile) => ({ ...tile, accessoryId: renew(tile.accessoryId) })),
    favorites: prefs.favorites.map((row) => ({ ...row, targetId: renew(row.targetId) })),
  };
}
