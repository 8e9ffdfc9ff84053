import { createStore, type StoreApi } from 'zustand';
import type { Home, Listing } from '../domain/home';
import { NO_PREFS, type HomePrefs } from '../domain/prefs';
import { reconcile } from '../domain/reconcile';
import { prefsFor, relinkHomes } from '../domain/relink';
import { t } from '../i18n';
import type { Services } from '../services/Services';
import type { ToastStore } from './toasts';

/** The open home's preferences. */
export interface PrefsStore extends StoreApi<HomePrefs> {
  load: (stored: HomePrefs[]) => void;
  /** Every home's preferences, as the database holds them. */
  saved: () => HomePrefs[];
  /** The id that a stored home goes by now. */
  presentIdOf: (homeId: string, homes: Home[]) => string;
  sync: (listing: Listing, homes: Home[]) => void;
  /** Shows the change at once. If it can't be saved, takes it back and resolves to false. */
  update: (change: Partial<HomePrefs>) => Promise<boolean>;
}

export function createPrefsStore({ storage }: Services, toasts: ToastStore): PrefsStore {
  const store = createStore<HomePrefs>(() => NO_PREFS);
  const savedByHome = new Map<string, HomePrefs>();
  const saved = (): HomePrefs[] => [...savedByHome.values()];
  let lastSaved = (): HomePrefs => NO_PREFS;

  async function save(prefs: HomePrefs): Promise<boolean> {
    store.setState(prefs, true);
    try {
      await storage.saveHome(prefs);
      savedByHome.set(prefs.homeId, prefs);
      return true;
    } catch {
      // A later change includes this one, and its own save decides for both.
      if (store.getState() === prefs) store.setState(lastSaved(), true);
      toasts.show('error', t('storage.saveFailed'));
      return false;
    }
  }

  return {
    ...store,
    saved,
    load: (stored) => stored.forEach((prefs) => savedByHome.set(prefs.homeId, prefs)),
    presentIdOf: (homeId, homes) => relinkHomes(saved(), homes).get(homeId) ?? homeId,
    sync(listing, homes) {
      const now = new Date().toISOString();
      lastSaved = () => reconcile(prefsFor(listing.home, homes, saved()), listing, now);
      const shown = store.getState();
      const next = shown.homeId === listing.home.id ? reconcile(shown, listing, now) : lastSaved();
      if (JSON.stringify(next) === JSON.stringify(savedByHome.get(next.homeId))) {
        store.setState(next, true);
      } else {
        void save(next);
      }
    },
    update: (change) => save({ ...store.getState(), ...change }),
  };
}
