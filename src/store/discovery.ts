import type { Unsubscribe } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand';
import { only } from '../domain/collections';
import type { Home, Listing } from '../domain/home';
import { withDeadline } from '../services/home/deadline';
import { HomeError } from '../services/home/HomeGateway';
import type { Services } from '../services/Services';
import type { Stores } from './createStores';
import { isWatching } from './environment';
import { stopAll } from './timing';

interface Discovery {
  phase: 'welcome' | 'denied' | 'finding' | 'noHome' | 'choosing' | 'ready';
  homes: Home[];
  /** Attempts that have failed in a row. */
  failures: number;
}

export interface DiscoveryStore extends StoreApi<Discovery> {
  /** Looks for the home if access was asked for before, and follows its changes. */
  start: () => Unsubscribe;
  /** Asks for access, and looks for the home. */
  find: () => void;
  chooseHome: (homeId: string) => void;
}

export const BACKOFF_SECONDS = [2, 4, 8];

// One edit in the Home app arrives as a run of events.
const STRUCTURE_QUIET_MS = 250;

export function hasGivenUp({ failures }: Discovery): boolean {
  return failures > BACKOFF_SECONDS.length;
}

export function createDiscoveryStore(
  { gateway }: Services,
  { environment, prefs, settings }: Pick<Stores, 'environment' | 'prefs' | 'settings'>,
  openHome: (listing: Listing | null, homes: Home[]) => void,
): DiscoveryStore {
  const store = createStore<Discovery>(() => ({ phase: 'welcome', homes: [], failures: 0 }));
  let latestRun = 0;
  let backoff: ReturnType<typeof setTimeout> | undefined;
  let quiet: ReturnType<typeof setTimeout> | undefined;
  const isDenied = (): boolean => environment.getState().access === 'denied';

  async function list(): Promise<{ homes: Home[]; listing: Listing | null }> {
    await environment.checkAccess();
    if (isDenied()) throw new HomeError('denied');
    if (store.getState().phase !== 'ready') store.setState({ phase: 'finding' });

    const homes = await withDeadline(gateway.listHomes());
    const { selectedHomeId } = settings.getState();
    const wantedId = selectedHomeId && prefs.presentIdOf(selectedHomeId, homes);
    const home = homes.find(({ id }) => id === wantedId) ?? only(homes);
    if (!home) return { homes, listing: null };

    const [rooms, accessories, scenes] = await withDeadline(
      Promise.all([
        gateway.listRooms(home.id),
        gateway.listAccessories(home.id),
        gateway.listScenes(home.id),
      ]),
    );
    return { homes, listing: { home, rooms, accessories, scenes } };
  }

  function succeed(homes: Home[], listing: Listing | null): void {
    openHome(listing, homes);
    if (listing) settings.update({ selectedHomeId: listing.home.id });
    const withoutHome = homes.length > 0 ? 'choosing' : 'noHome';
    store.setState({ phase: listing ? 'ready' : withoutHome, homes, failures: 0 });
  }

  function fail(): void {
    const { phase, failures } = store.getState();
    if (isDenied()) {
      // An open home stays on screen, greyed, under a banner.
      if (phase !== 'ready') store.setState({ phase: 'denied' });
      return;
    }
    store.setState({ phase: phase === 'ready' ? phase : 'finding', failures: failures + 1 });
    const seconds = BACKOFF_SECONDS[failures];
    if (seconds) backoff = setTimeout(attempt, seconds * 1000);
  }

  function cancel(): void {
    clearTimeout(backoff);
    clearTimeout(quiet);
    latestRun++;
  }

  function attempt(): void {
    const run = latestRun;
    list().then(
      ({ homes, listing }) => run === latestRun && succeed(homes, listing),
      () => run === latestRun && fail(),
    );
  }

  function find(): void {
    cancel();
    settings.update({ accessRequested: true });
    store.setState({ failures: 0 });
    attempt();
  }

  function findAgainSoon(): void {
    if (!settings.getState().accessRequested) return;
    clearTimeout(quiet);
    quiet = setTimeout(find, STRUCTURE_QUIET_MS);
  }

  return {
    ...store,
    find,
    chooseHome(homeId) {
      const { phase, homes } = store.getState();
      if (phase === 'ready' && homeId === settings.getState().selectedHomeId) return;
      store.setState({ phase: 'finding' });
      openHome(null, homes);
      settings.update({ selectedHomeId: homeId });
      find();
    },
    start() {
      if (settings.getState().accessRequested) {
        store.setState({ phase: 'finding' });
        find();
      }
      return stopAll([
        cancel,
        gateway.onStructureChange(findAgainSoon),
        environment.subscribe((now, before) => {
          // The home may have been edited while the app could not hear it.
          if (before.access && isWatching(now) && !isWatching(before)) findAgainSoon();
        }),
      ]);
    },
  };
}
