import { entriesOf, type Change, type CharacteristicType, type Value } from '../domain/accessory';
import { planChange, supersededBy, type AccessoryChange } from '../domain/changes';
import { listNames, t } from '../i18n';
import { withDeadline } from '../services/home/deadline';
import { failureOf, type HomeFailure } from '../services/home/HomeGateway';
import { ignore } from '../services/ignore';
import type { Services } from '../services/Services';
import type { Stores } from './createStores';
import { isConnected } from './environment';
import { createDeviceQueue, sleep } from './timing';

interface Write {
  id: string;
  type: CharacteristicType;
  value: Value;
}

/** The one path by which anything is written to a device. */
export interface Writes {
  /** Shows the change at once, and resolves when it has been confirmed or taken back. */
  change: (id: string, change: Change) => Promise<void>;
  /** As `change`, a few devices at a time and with one message for all that fail. */
  changeAll: (changes: AccessoryChange[]) => Promise<void>;
  /** Drops every write that has not gone out. */
  stop: () => void;
}

const RETRY_AFTER_MS = 2000;

function keyOf({ id, type }: Omit<Write, 'value'>): string {
  return `${id} ${type}`;
}

export function createWrites(
  { gateway }: Services,
  stores: Pick<
    Stores,
    'accessories' | 'echoes' | 'environment' | 'reads' | 'reports' | 'rooms' | 'toasts'
  >,
): Writes {
  const { accessories, echoes, environment, reads, reports, rooms, toasts } = stores;
  const newest = new Map<string, Write>();
  const inFlight = new Map<string, Promise<unknown>>();
  const isOvertaken = (write: Write): boolean => newest.get(keyOf(write)) !== write;

  function isAllowed(id: string): boolean {
    const accessory = accessories.get(id);
    return !!accessory && rooms.isUsable(accessory.roomId) && isConnected(environment.getState());
  }

  function drop({ id, type }: Omit<Write, 'value'>): void {
    if (!newest.delete(keyOf({ id, type }))) return;
    const pending = { ...accessories.get(id)?.pending };
    delete pending[type];
    accessories.update(id, { pending });
  }

  function stage({ id, change }: AccessoryChange): Write[] {
    const accessory = accessories.get(id);
    if (!accessory || !isAllowed(id)) return [];
    const plan = planChange(accessory, change);
    for (const type of supersededBy(plan)) drop({ id, type });
    const writes = entriesOf(plan).map(([type, value]) => ({ id, type, value }));
    for (const write of writes) newest.set(keyOf(write), write);
    accessories.update(id, { pending: { ...accessories.get(id)?.pending, ...plan } });
    return writes;
  }

  async function attempt(write: Write): Promise<HomeFailure | null> {
    const { id, type, value } = write;
    const sentAt = reports.now();
    // HomeKit can't cancel a write, so a success counts even after the deadline.
    const written = gateway
      .write(id, type, value)
      .then(() => echoes.written(id, type, value, sentAt));
    const flight = withDeadline(written).then(() => null, failureOf);
    inFlight.set(keyOf(write), flight);
    const failure = await flight;
    inFlight.delete(keyOf(write));

    if (failure === 'denied') environment.checkAccess().catch(ignore);
    if (failure === 'noAnswer') reports.noAnswer(id, sentAt);
    // The write may have landed although its answer did not.
    if (failure) reads.refresh(id);
    return failure;
  }

  /** Resolves to false only if the user's latest wish went unmet. */
  async function send(write: Write, isRetry = false): Promise<boolean> {
    await inFlight.get(keyOf(write));
    if (isOvertaken(write)) return true;
    const failure = isAllowed(write.id) ? await attempt(write) : 'denied';
    if (isOvertaken(write)) return true;
    if (failure && failure !== 'denied' && !isRetry) {
      await sleep(RETRY_AFTER_MS);
      return send(write, true);
    }
    drop(write);
    return !failure;
  }

  async function changeAll(changes: AccessoryChange[]): Promise<void> {
    const queue = createDeviceQueue();
    const failedIds = new Set<string>();
    const underWay: Promise<unknown>[] = [];

    function sendTogether(writes: Write[]): Promise<unknown> {
      const sending = writes.map(async (write) => {
        if (!(await send(write))) failedIds.add(write.id);
      });
      underWay.push(...sending);
      return Promise.all(sending);
    }

    for (const writes of changes.map(stage)) queue.add(() => sendTogether(writes)).catch(ignore);
    await queue.onIdle();
    // Slow writes have left the queue, but are not done.
    await Promise.all(underWay);

    const names = accessories.pick([...failedIds]).map(({ name }) => name);
    if (names.length > 0) toasts.show('error', t('write.failed', { name: listNames(names) }));
  }

  return {
    changeAll,
    change: (id, change) => changeAll([{ id, change }]),
    stop: () => [...newest.values()].forEach(drop),
  };
}
