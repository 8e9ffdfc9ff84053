import { z } from 'zod';
import { NewerDatabaseError, type Database } from './Storage';

/** Entry N takes the database from version N to N + 1. Never edit one that has been released. */
const MIGRATIONS = [
  [
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      navStyle TEXT NOT NULL,
      showRoomNames INTEGER NOT NULL,
      panelExpanded INTEGER NOT NULL,
      selectedHomeId TEXT,
      searchFilter TEXT NOT NULL,
      accessRequested INTEGER NOT NULL,
      lastRoomId TEXT,
      linkKey TEXT
    )`,
    `CREATE TABLE entitlement (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      proUnlocked INTEGER NOT NULL,
      verifiedAt TEXT,
      transactionId TEXT
    )`,
    `CREATE TABLE homes (
      homeId TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      copiedFrom TEXT
    )`,
    `CREATE TABLE roomPrefs (
      homeId TEXT NOT NULL,
      roomId TEXT NOT NULL,
      name TEXT NOT NULL,
      photoPath TEXT,
      accentColor TEXT NOT NULL,
      sortIndex INTEGER NOT NULL,
      updatedAt TEXT NOT NULL,
      PRIMARY KEY (homeId, roomId)
    )`,
    `CREATE TABLE tileOrder (
      homeId TEXT NOT NULL,
      accessoryId TEXT NOT NULL,
      name TEXT NOT NULL,
      roomId TEXT NOT NULL,
      roomName TEXT NOT NULL,
      hidden INTEGER NOT NULL,
      sortIndex INTEGER NOT NULL,
      PRIMARY KEY (homeId, accessoryId)
    )`,
    `CREATE TABLE favorites (
      homeId TEXT NOT NULL,
      id TEXT NOT NULL,
      targetType TEXT NOT NULL,
      targetId TEXT NOT NULL,
      name TEXT NOT NULL,
      roomId TEXT,
      roomName TEXT,
      sortIndex INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      PRIMARY KEY (homeId, id)
    )`,
  ],
];

const versionRows = z.tuple([z.object({ user_version: z.number() })]);

export async function migrate(db: Database): Promise<void> {
  const [{ user_version: version }] = versionRows.parse(
    await db.getAllAsync('PRAGMA user_version'),
  );
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`);
  if (version === MIGRATIONS.length) return;

  await db.withTransactionAsync(async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await db.execAsync(statement);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
