import type { Unsubscribe } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import { NewerDatabaseError, type Stored } from '../services/storage/Storage';
import type { Stores } from './createStores';
import { deletePhotos } from './photoFiles';
import { stopAll } from './timing';
import { startWidgetUpdates } from './widgets';

interface Launch {
  database: 'opening' | 'open' | 'unreadable' | 'tooNew';
}

export interface LaunchStore extends StoreApi<Launch> {
  /** Reads the database and, if that works, sets the app going. */
  start: () => Promise<void>;
  /** Leaves no listener or timer behind. */
  stop: () => void;
}

function run(services: Services, stores: Stores, stored: Stored): Unsubscribe {
  const { gateway, phone, photos } = services;
  const { settings, homes, entitlement, photoPaths } = stored;
  stores.settings.setState(settings);
  stores.settings.update({ linkKey: settings.linkKey ?? phone.uuid() });
  stores.prefs.load(homes);
  if (photoPaths) deletePhotos(photos, (path) => !photoPaths.includes(path));

  return stopAll([
    stores.environment.start(),
    stores.pro.start(entitlement),
    stores.links.start(),
    gateway.onChange(stores.echoes.reported),
    gateway.onReachability(stores.reports.setReachable),
    startWidgetUpdates(services, stores),
    stores.discovery.start(),
    stores.writes.stop,
    stores.echoes.stop,
    stores.reads.stop,
    stores.toasts.stop,
  ]);
}

export function createLaunchStore(services: Services, stores: Stores): LaunchStore {
  const store = createStore<Launch>(() => ({ database: 'opening' }));
  let latestRun = 0;
  let stopRunning: Unsubscribe | undefined;

  function stop(): void {
    latestRun++;
    stopRunning?.();
    stopRunning = undefined;
  }

  return {
    ...store,
    stop,
    async start() {
      stop();
      const thisRun = latestRun;
      const stored = await services.storage.load().catch((error: unknown) => {
        store.setState({ database: error instanceof NewerDatabaseError ? 'tooNew' : 'unreadable' });
      });
      if (!stored || thisRun !== latestRun) return;
      stopRunning = run(services, stores, stored);
      store.setState({ database: 'open' });
    },
  };
}
