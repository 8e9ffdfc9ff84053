import { typesOf, type LiveAccessory } from '../domain/accessory';
import { isEntry } from '../domain/security';
import { withDeadline } from '../services/home/deadline';
import { failureOf } from '../services/home/HomeGateway';
import { ignore } from '../services/ignore';
import type { Services } from '../services/Services';
import type { Stores } from './createStores';
import { isWatching } from './environment';
import { createDeviceQueue } from './timing';

export interface Reads {
  /** Asks one device afresh, ahead of those that are waiting their turn. */
  refresh: (id: string) => void;
  refreshAll: () => void;
  stop: () => void;
}

const PRIORITY = { unreachable: 0, rest: 1, visible: 2, asked: 3, entry: 4 };

// A bridge never says that a dead bulb is back, so the app has to ask.
const ASK_AGAIN_MS = 30_000;

export function createReads(
  { gateway }: Services,
  stores: Pick<Stores, 'accessories' | 'environment' | 'reports' | 'rooms'>,
): Reads {
  const { accessories, environment, reports, rooms } = stores;
  const queue = createDeviceQueue();
  const waiting = new Set<string>();
  const failed = new Set<string>();
  let askAgain: ReturnType<typeof setInterval> | undefined;

  async function read(accessory: LiveAccessory): Promise<void> {
    const { id } = accessory;
    const askedAt = reports.now();
    const outcomes = await Promise.all(
      typesOf(accessory).map((type) =>
        withDeadline(gateway.read(id, type)).then(
          (value) => reports.confirm(id, type, value, askedAt),
          (error: unknown) => ({ type, failure: failureOf(error) }),
        ),
      ),
    );
    for (const outcome of outcomes) {
      if (!outcome) continue;
      if (outcome.failure === 'denied') await environment.checkAccess().catch(ignore);
      failed.add(id);
      if (outcome.failure === 'noAnswer') reports.noAnswer(id, askedAt);
      reports.forget(id, outcome.type, askedAt);
    }
    reports.checked(id, askedAt);
  }

  function enqueue(id: string, priority: number): void {
    if (!isWatching(environment.getState())) return;
    waiting.add(id);
    const readIfWaiting = async (): Promise<void> => {
      const accessory = accessories.get(id);
      if (waiting.delete(id) && accessory) await read(accessory);
    };
    queue.add(readIfWaiting, { priority }).catch(ignore);
  }

  function priorityOf(accessory: LiveAccessory): number {
    if (!accessory.reachable) return PRIORITY.unreachable;
    if (isEntry(accessory)) return PRIORITY.entry;
    return accessory.roomId === rooms.getState().selectedId ? PRIORITY.visible : PRIORITY.rest;
  }

  function enqueueAll(list: LiveAccessory[]): void {
    // Sorted first, because the queue starts on whatever joins it first.
    const ranked = list.map((accessory) => ({ id: accessory.id, priority: priorityOf(accessory) }));
    ranked.sort((a, b) => b.priority - a.priority);
    for (const { id, priority } of ranked) enqueue(id, priority);
  }

  function stop(): void {
    queue.clear();
    waiting.clear();
    failed.clear();
    clearInterval(askAgain);
  }

  function refreshAll(): void {
    stop();
    if (!isWatching(environment.getState())) return;
    enqueueAll(accessories.all());
    askAgain = setInterval(() => {
      const silent = accessories.pick([...failed]);
      failed.clear();
      enqueueAll(silent);
    }, ASK_AGAIN_MS);
  }

  environment.subscribe((now, before) => {
    if (isWatching(now) === isWatching(before)) return;
    reports.loseSight();
    refreshAll();
  });
  accessories.onChange((after, before) => {
    if (after.reachable && !before.reachable) enqueue(after.id, PRIORITY.asked);
  });
  rooms.subscribe(({ selectedId, byId }, before) => {
    if (!selectedId || selectedId === before.selectedId) return;
    const ids = byId.get(selectedId)?.accessories.map(({ id }) => id) ?? [];
    enqueueAll(accessories.pick(ids.filter((id) => waiting.has(id))));
  });

  return { refresh: (id) => enqueue(id, PRIORITY.asked), refreshAll, stop };
}
