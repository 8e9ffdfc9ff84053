import initSqlJs from 'sql.js';
import type { Database } from '../../src/services/storage/Storage';

export interface MemoryDatabase extends Database {
  statements: string[];
  /** Makes the statements that it returns true for fail. */
  failsOn: (sql: string) => boolean;
  close: () => void;
}

/** Real SQLite in memory. Like expo-sqlite's, its transactions shut nobody out. */
export async function createMemoryDatabase(): Promise<MemoryDatabase> {
  const sqlite = new (await initSqlJs()).Database();

  async function run<Result>(sql: string, execute: () => Result): Promise<Result> {
    await Promise.resolve();
    db.statements.push(sql);
    if (db.failsOn(sql)) throw new Error('database or disk is full');
    return execute();
  }

  const db: MemoryDatabase = {
    statements: [],
    failsOn: () => false,
    close: () => sqlite.close(),
    execAsync: (sql) => run(sql, () => void sqlite.exec(sql)),
    runAsync: (sql, params) => run(sql, () => sqlite.run(sql, params)),
    getAllAsync: (sql) =>
      run(sql, () =>
        sqlite
          .exec(sql)
          .flatMap(({ columns, values }) =>
            values.map((row) =>
              Object.fromEntries(columns.map((column, index) => [column, row[index]])),
            ),
          ),
      ),
    async withTransactionAsync(task) {
      try {
        await db.execAsync('BEGIN');
        await task();
        await db.execAsync('COMMIT');
      } catch (error) {
        await db.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
  return db;
}
