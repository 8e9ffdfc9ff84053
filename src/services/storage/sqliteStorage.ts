import PQueue from 'p-queue';
import { migrate } from './migrations';
import { readStored } from './readStored';
import type { Database, Storage } from './Storage';

// Columns are named after the app's own fields. Values only ever travel as bound parameters.
function selectFields(fields: string[]): string {
  return fields.map((field) => `json_extract(value, '$.${field}')`).join(', ');
}

async function putRow(db: Database, table: string, row: object): Promise<void> {
  const fields = Object.keys(row);
  await db.runAsync(
    `REPLACE INTO ${table} (${fields.join(', ')}) SELECT ${selectFields(fields)} FROM json_each(?)`,
    [JSON.stringify([row])],
  );
}

/** Replaces one home's rows in two statements, however many there are. */
async function putList(db: Database, table: string, homeId: string, rows: object[]): Promise<void> {
  await db.runAsync(`DELETE FROM ${table} WHERE homeId = ?`, [homeId]);
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  await db.runAsync(
    `REPLACE INTO ${table} (homeId, sortIndex, ${fields.join(', ')})
     SELECT ?, key, ${selectFields(fields)} FROM json_each(?)`,
    [homeId, JSON.stringify(rows)],
  );
}

export function createSqliteStorage(open: () => Promise<Database>): Storage {
  // expo-sqlite's transactions take in any query that runs meanwhile, so nothing else may.
  const queue = new PQueue({ concurrency: 1 });
  let database: Database | undefined;

  function alone<Result>(task: (db: Database) => Promise<Result>): Promise<Result> {
    return queue.add(async () => {
      database ??= await open();
      return task(database);
    });
  }

  return {
    load: () =>
      alone(async (db) => {
        await migrate(db);
        return readStored(db);
      }),

    saveSettings: (settings) => alone((db) => putRow(db, 'settings', { id: 1, ...settings })),

    saveEntitlement: (entitlement) =>
      alone((db) => putRow(db, 'entitlement', { id: 1, ...entitlement })),

    saveHome: ({ rooms, tiles, favorites, ...home }) =>
      alone((db) =>
        db.withTransactionAsync(async () => {
          await putRow(db, 'homes', home);
          await putList(db, 'roomPrefs', home.homeId, rooms);
          await putList(db, 'tileOrder', home.homeId, tiles);
          await putList(db, 'favorites', home.homeId, favorites);
        }),
      ),
  };
}
