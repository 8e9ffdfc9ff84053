import type { Accessory } from './accessory';
import { groupBy, indexById } from './collections';
import { isPastFreeLimit } from './freeLimit';
import { visibleRooms, type Listing } from './home';
import type { RoomPrefs } from './prefs';

/** A room as the app shows it: HomeKit's room joined with the user's choices. */
export interface ShownRoom {
  id: string;
  name: string;
  position: number;
  accentColor: string;
  photoPath: string | null;
  locked: boolean;
  /** As listed. Read their present values from the accessories store. */
  accessories: Accessory[];
}

export function showRooms(listing: Listing, prefs: RoomPrefs[], proUnlocked: boolean): ShownRoom[] {
  const visible = indexById(visibleRooms(listing));
  const accessories = groupBy(listing.accessories, (accessory) => accessory.roomId);
  return prefs
    .filter(({ roomId }) => visible.has(roomId))
    .map(({ roomId, name, accentColor, photoPath }, position) => ({
      id: roomId,
      name,
      position,
      accentColor,
      photoPath,
      locked: isPastFreeLimit(position, proUnlocked),
      accessories: accessories.get(roomId) ?? [],
    }));
}
