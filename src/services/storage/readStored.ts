import { z } from 'zod';
import { ACCENTS } from '../../domain/accents';
import {
  DEFAULT_SETTINGS,
  NAV_STYLES,
  NO_ENTITLEMENT,
  SEARCH_FILTERS,
} from '../../domain/settings';
import { validRows } from '../validRows';
import type { Database, Stored } from './Storage';

// A damaged column falls back alone. Only a row without its ids is left out.
const text = z.string().catch('');
const optionalText = z.string().nullable().catch(null);
const flag = z.union([z.literal(0), z.literal(1)]).transform(Boolean);

const settingsRow = z
  .object({
    navStyle: z.enum(NAV_STYLES).catch(DEFAULT_SETTINGS.navStyle),
    showRoomNames: flag.catch(DEFAULT_SETTINGS.showRoomNames),
    panelExpanded: flag.catch(DEFAULT_SETTINGS.panelExpanded),
    selectedHomeId: optionalText,
    searchFilter: z.enum(SEARCH_FILTERS).catch(DEFAULT_SETTINGS.searchFilter),
    accessRequested: flag.catch(DEFAULT_SETTINGS.accessRequested),
    lastRoomId: optionalText,
    linkKey: optionalText,
  })
  .catch(DEFAULT_SETTINGS);

const entitlementRow = z
  .object({ proUnlocked: flag, verifiedAt: optionalText, transactionId: optionalText })
  .catch(NO_ENTITLEMENT);

const homeRow = z
  .object({ name: text, copiedFrom: optionalText })
  .catch({ name: '', copiedFrom: null });

const roomRows = validRows(
  z.object({
    roomId: z.string(),
    name: text,
    photoPath: optionalText,
    accentColor: z
      .string()
      .regex(/^#[0-9A-F]{6}$/i)
      .catch(ACCENTS.slate),
    updatedAt: text,
  }),
);

const tileRows = validRows(
  z.object({
    accessoryId: z.string(),
    name: text,
    roomId: text,
    roomName: text,
    hidden: flag.catch(false),
  }),
);

const favoriteRows = validRows(
  z.object({
    id: z.string(),
    targetType: z.enum(['accessory', 'scene']),
    targetId: z.string(),
    name: text,
    roomId: optionalText,
    roomName: optionalText,
    createdAt: text,
  }),
);

const rowsOfHomes = validRows(z.looseObject({ homeId: z.string() }));
const photoRows = z.array(z.object({ photoPath: z.string().nullable() }));

export async function readStored(db: Database): Promise<Stored> {
  const [settings] = await db.getAllAsync('SELECT * FROM settings');
  const [entitlement] = await db.getAllAsync('SELECT * FROM entitlement');
  const homes = await db.getAllAsync('SELECT * FROM homes');
  const rooms = await db.getAllAsync('SELECT * FROM roomPrefs ORDER BY sortIndex');
  const tiles = await db.getAllAsync('SELECT * FROM tileOrder ORDER BY sortIndex');
  const favorites = await db.getAllAsync('SELECT * FROM favorites ORDER BY sortIndex');

  const homeIds = new Set(rowsOfHomes.parse([...homes, ...rooms]).map((row) => row.homeId));
  const photos = photoRows.safeParse(rooms).data;

  return {
    settings: settingsRow.parse(settings),
    entitlement: entitlementRow.parse(entitlement),
    photoPaths: photos?.flatMap(({ photoPath }) => photoPath ?? []) ?? null,
    homes: [...homeIds].map((homeId) => {
      const own = (rows: unknown[]): unknown[] =>
        rowsOfHomes.parse(rows).filter((row) => row.homeId === homeId);
      return {
        homeId,
        ...homeRow.parse(own(homes)[0]),
        rooms: roomRows.parse(own(rooms)),
        tiles: tileRows.parse(own(tiles)),
        favorites: favoriteRows.parse(own(favorites)),
      };
    }),
  };
}
