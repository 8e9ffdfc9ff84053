import type { HomePrefs } from '../../domain/prefs';
import type { Entitlement, Settings } from '../../domain/settings';

export interface Stored {
  settings: Settings;
  entitlement: Entitlement;
  homes: HomePrefs[];
  /** Every photo that a row refers to, or null if a damaged row might refer to another. */
  photoPaths: string[] | null;
}

/** Calls run one at a time, in order, and each is all or nothing. */
export interface Storage {
  /** Opens the database, migrates it and reads all of it. */
  load: () => Promise<Stored>;
  saveSettings: (settings: Settings) => Promise<void>;
  saveEntitlement: (entitlement: Entitlement) => Promise<void>;
  saveHome: (prefs: HomePrefs) => Promise<void>;
}

/** The part of expo-sqlite's database that the app uses. */
export interface Database {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: (string | number | null)[]) => Promise<unknown>;
  getAllAsync: (sql: string) => Promise<unknown[]>;
  withTransactionAsync: (task: () => Promise<void>) => Promise<void>;
}

export class NewerDatabaseError extends Error {}
