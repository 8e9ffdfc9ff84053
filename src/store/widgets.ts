import type { Unsubscribe } from 'nanoevents';
import type { Services } from '../services/Services';
import { buildSnapshots } from '../widgets/buildSnapshots';
import { contentOf, type WidgetKind } from '../widgets/snapshot';
import type { Stores } from './createStores';
import { stopAll } from './timing';

const GATHER_MS = 2000;

/** Keeps the widgets' snapshots current until stopped. */
export function startWidgetUpdates({ widgets }: Services, stores: Stores): Unsubscribe {
  const { accessories, discovery, environment, prefs, reports, rooms, settings } = stores;
  const published = new Map<WidgetKind, string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function publish({ evenIfUnchanged }: { evenIfUnchanged: boolean }): void {
    cancel();
    const { access, unit } = environment.getState();
    // Until the home has been found, the last run's snapshots are the best there are.
    if (discovery.getState().phase === 'finding' && access !== 'denied') return;
    const isGranted = access === 'granted';

    const snapshots = buildSnapshots({
      accessories: isGranted
        ? accessories.all().filter(({ roomId }) => rooms.isUsable(roomId))
        : [],
      scenes: isGranted ? (rooms.getState().listing?.scenes ?? []) : [],
      rooms: rooms.getState().byId,
      favorites: prefs.getState().favorites,
      linkKey: settings.getState().linkKey,
      confirmedAt: reports.confirmedAt,
      isGranted,
      unit,
    });
    for (const snapshot of snapshots) {
      const content = contentOf(snapshot);
      if (evenIfUnchanged || content !== published.get(snapshot.kind)) widgets.publish(snapshot);
      published.set(snapshot.kind, content);
    }
  }

  function publishSoon(): void {
    timer ??= setTimeout(() => publish({ evenIfUnchanged: false }), GATHER_MS);
  }

  return stopAll([
    cancel,
    prefs.subscribe(publishSoon),
    rooms.subscribe((now, before) => now.list !== before.list && publishSoon()),
    accessories.onChange(({ id, kind }) => {
      const isPinned = prefs.getState().favorites.some(({ targetId }) => targetId === id);
      if (isPinned || kind === 'lock' || kind === 'garage') publishSoon();
    }),
    environment.subscribe((now, before) => {
      const isLeaving = now.presence !== before.presence && now.presence !== 'active';
      const isRevoked = now.access !== before.access && now.access === 'denied';
      if (isLeaving || isRevoked) publish({ evenIfUnchanged: true });
    }),
  ]);
}
