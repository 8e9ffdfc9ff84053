import { readFileSync } from 'node:fs';
import { createMemoryDatabase } from '../../../dev/node/memoryDatabase';
import { ACCENTS } from '../../domain/accents';
import { DEFAULT_SETTINGS, NO_ENTITLEMENT } from '../../domain/settings';
import { migrate } from './migrations';
import { createSqliteStorage } from './sqliteStorage';

const VERSION_1 = readFileSync('tests/fixtures/database-1.sql', 'utf8');

async function open(sql = VERSION_1) {
  const db = await createMemoryDatabase();
  if (sql) await db.execAsync(sql);
  return { db, storage: createSqliteStorage(async () => db) };
}

/** Runs the task with its first statement failing, then its second, and so on. */
async function failAtEachStatement(db, task, check) {
  for (let failing = 0; ; failing++) {
    let count = 0;
    db.failsOn = () => count++ === failing;
    const succeeded = await task().then(
      () => true,
      () => false,
    );
    db.failsOn = () => false;
    if (succeeded) return failing;
    await check();
  }
}

test('a new database holds the defaults', async () => {
  const { storage } = await open('');
  expect(await storage.load()).toEqual({
    settings: DEFAULT_SETTINGS,
    entitlement: NO_ENTITLEMENT,
    homes: [],
    photoPaths: [],
  });
});

test('a version 1 database opens whole', async () => {
  const { storage } = await open();
  const kitchen = { roomId: 'R2', roomName: 'Küche' };
  expect(await storage.load()).toEqual({
    settings: {
      navStyle: 'wheel',
      showRoomNames: false,
      panelExpanded: true,
      selectedHomeId: 'H1',
      searchFilter: 'active',
      accessRequested: true,
      lastRoomId: 'R2',
      linkKey: 'link-key',
    },
    entitlement: {
      proUnlocked: true,
      verifiedAt: '2027-01-02T10:00:00.000Z',
      transactionId: '2000000123',
    },
    photoPaths: ['photos/a.jpg'],
    homes: [
      {
        homeId: 'H1',
        name: 'Maple House',
        copiedFrom: null,
        rooms: [
          {
            roomId: 'R2',
            name: 'Küche',
            photoPath: 'photos/a.jpg',
            accentColor: '#00D4AA',
            updatedAt: '2027-01-04T10:00:00.000Z',
          },
          {
            roomId: 'R1',
            name: 'Hall',
            photoPath: null,
            accentColor: '#F5A623',
            updatedAt: '2027-01-03T10:00:00.000Z',
          },
        ],
        tiles: [
          { accessoryId: 'A2', name: 'Kettle', hidden: false, ...kitchen },
          { accessoryId: 'A1', name: 'Lamp', hidden: true, ...kitchen },
        ],
        favorites: [
          {
            id: 'F2',
            targetType: 'scene',
            targetId: 'S1',
            name: 'Evening',
            roomId: null,
            roomName: null,
            createdAt: '2027-01-06T10:00:00.000Z',
          },
          {
            id: 'F1',
            targetType: 'accessory',
            targetId: 'A2',
            name: 'Kettle',
            createdAt: '2027-01-05T10:00:00.000Z',
            ...kitchen,
          },
        ],
      },
    ],
  });
});

test('what is saved loads as it was', async () => {
  const stored = await (await open()).storage.load();
  const { storage } = await open('');
  await storage.load();
  await Promise.all([
    storage.saveSettings(stored.settings),
    storage.saveEntitlement(stored.entitlement),
    storage.saveHome(stored.homes[0]),
  ]);
  expect(await storage.load()).toEqual(stored);
});

test.each([
  ['reorder', (home) => ({ ...home, rooms: home.rooms.toReversed() })],
  ['prune', (home) => ({ ...home, rooms: home.rooms.slice(1), tiles: [], favorites: [] })],
])('a %s that fails at any statement leaves the old state whole', async (_, change) => {
  const { db, storage } = await open();
  const before = await storage.load();
  const tried = await failAtEachStatement(
    db,
    () => storage.saveHome(change(before.homes[0])),
    async () => expect(await storage.load()).toEqual(before),
  );
  expect(tried).toBeGreaterThan(5);
});

test('a migration that fails at any statement leaves the old state whole', async () => {
  const { db } = await open('');
  const tried = await failAtEachStatement(
    db,
    () => migrate(db),
    async () => {
      expect(await db.getAllAsync('SELECT * FROM sqlite_master; PRAGMA user_version')).toEqual([
        { user_version: 0 },
      ]);
    },
  );
  expect(tried).toBeGreaterThan(5);
});

test("a save is not caught in another's rollback", async () => {
  const { db, storage } = await open();
  const { settings, homes } = await storage.load();
  db.failsOn = (sql) => sql === 'COMMIT';
  await Promise.allSettled([
    storage.saveHome(homes[0]),
    storage.saveSettings({ ...settings, navStyle: 'carousel' }),
  ]);
  expect((await storage.load()).settings.navStyle).toBe('carousel');
});

test('a bad setting falls back alone', async () => {
  const { storage } = await open(`${VERSION_1} UPDATE settings SET navStyle = 'spiral'`);
  expect((await storage.load()).settings).toMatchObject({
    navStyle: 'carousel',
    searchFilter: 'active',
  });
});

test('a room with a bad colour keeps its place and its photo', async () => {
  const { storage } = await open(`${VERSION_1} UPDATE roomPrefs SET accentColor = 'mauve'`);
  expect((await storage.load()).homes[0].rooms[0]).toMatchObject({
    accentColor: ACCENTS.slate,
    photoPath: 'photos/a.jpg',
  });
});

test('a favorite that makes no sense is left out alone', async () => {
  const { storage } = await open(
    `${VERSION_1} UPDATE favorites SET targetType = 'zone' WHERE id = 'F2'`,
  );
  expect((await storage.load()).homes[0].favorites).toMatchObject([{ id: 'F1' }]);
});
