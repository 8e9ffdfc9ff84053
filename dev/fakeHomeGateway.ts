import { createNanoEvents } from 'nanoevents';
import {
  entriesOf,
  type Accessory,
  type CharacteristicType,
  type Value,
} from '../src/domain/accessory';
import {
  HomeError,
  type Access,
  type HomeEvents,
  type HomeFailure,
  type HomeGateway,
} from '../src/services/home/HomeGateway';
import type { FakeHome } from './buildHome';
import { wait } from './wait';

export interface Call {
  name: Exclude<keyof HomeGateway, `on${string}`>;
  id?: string;
  type?: CharacteristicType;
  value?: Value;
}

/** How one call goes. `Infinity` hangs it. */
export interface Behaviour {
  /** Until the call reaches the device. */
  latencyMs?: number;
  /** From then until its answer is back. */
  replyMs?: number;
  failure?: HomeFailure;
}

export interface FakeHomeGateway extends HomeGateway {
  homes: FakeHome[];
  behave: (call: Call) => Behaviour;
  calls: Call[];
  /** What ends each running stream, by camera id. */
  streams: Map<string, () => void>;
  /** A change made on the device or in another app. */
  change: (id: string, type: CharacteristicType, value: Value | null) => void;
  setReachable: (id: string, reachable: boolean) => void;
  setAccess: (access: Access) => void;
  /** An edit made in the Home app. */
  edit: (change: (homes: FakeHome[]) => void) => void;
  listenerCount: () => number;
}

interface Options {
  homes: FakeHome[];
  access?: Access;
  behave?: FakeHomeGateway['behave'];
}

const BLIND_TRAVEL_MS = 2500;

export function createFakeHomeGateway({
  homes,
  access = 'granted',
  behave,
}: Options): FakeHomeGateway {
  const events = createNanoEvents<HomeEvents>();

  async function answer<Result>(call: Call, act: () => Result): Promise<Result> {
    fake.calls.push(call);
    const { latencyMs = 0, replyMs = 0, failure } = fake.behave(call);
    await wait(latencyMs);
    if (access === 'denied' && call.name !== 'requestAccess') throw new HomeError('denied');
    if (failure) throw new HomeError(failure);
    const result = act();
    await wait(replyMs);
    return result;
  }

  function existing<Thing>(thing: Thing | undefined): Thing {
    if (!thing) throw new HomeError('refused');
    return thing;
  }

  const homeOf = (id: string): FakeHome => existing(homes.find(({ home }) => home.id === id));
  const find = (id: string): Accessory | undefined =>
    homes.map((home) => home.accessories.find((one) => one.id === id)).find(Boolean);

  function reach(id: string): Accessory {
    const accessory = existing(find(id));
    if (!accessory.reachable) throw new HomeError('noAnswer');
    return accessory;
  }

  function set(id: string, type: CharacteristicType, value: Value | null): void {
    const accessory = find(id);
    if (!accessory) return;
    const { position } = accessory.values;
    accessory.values = { ...accessory.values, [type]: value };
    if (type !== 'targetPosition' || value === position) return;

    fake.change(id, 'movement', Number(value) > Number(position) ? 'opening' : 'closing');
    setTimeout(() => {
      fake.change(id, 'position', accessory.values.targetPosition ?? null);
      fake.change(id, 'movement', 'stopped');
    }, BLIND_TRAVEL_MS);
  }

  function write(id: string, type: CharacteristicType, value: Value): void {
    const { writable, range } = existing(reach(id).characteristics[type]);
    const isInRange = !range || (Number(value) >= range.min && Number(value) <= range.max);
    if (!writable || !isInRange) throw new HomeError('refused');
    set(id, type, value);
  }

  function runScene(sceneId: string): void {
    const { changes } = existing(
      homes.flatMap((home) => home.scenes).find(({ id }) => id === sceneId),
    );
    const reachable = changes.filter(({ id }) => find(id)?.reachable);
    for (const { id, change } of reachable) {
      for (const [type, value] of entriesOf(change)) set(id, type, value);
    }
    if (reachable.length < changes.length) throw new HomeError('partial');
  }

  const copies = <Item>(items: Item[]): Item[] => items.map((item) => ({ ...item }));

  const fake: FakeHomeGateway = {
    homes,
    behave: behave ?? (() => ({})),
    calls: [],
    streams: new Map(),

    requestAccess: () => answer({ name: 'requestAccess' }, () => access),
    listHomes: () => answer({ name: 'listHomes' }, () => copies(homes.map(({ home }) => home))),
    listRooms: (id) => answer({ name: 'listRooms', id }, () => copies(homeOf(id).rooms)),
    listAccessories: (id) =>
      answer({ name: 'listAccessories', id }, () => copies(homeOf(id).accessories)),
    listScenes: (id) => answer({ name: 'listScenes', id }, () => copies(homeOf(id).scenes)),
    read: (id, type) => answer({ name: 'read', id, type }, () => reach(id).values[type] ?? null),
    write: (id, type, value) =>
      answer({ name: 'write', id, type, value }, () => write(id, type, value)),
    runScene: (id) => answer({ name: 'runScene', id }, () => runScene(id)),
    snapshot: (id) =>
      answer({ name: 'snapshot', id }, () => ({
        handle: `snapshot ${reach(id).name}`,
        takenAt: Date.now(),
      })),
    cameraStream(id, onEnd) {
      fake.streams.set(id, onEnd);
      return {
        started: answer({ name: 'cameraStream', id }, () => `stream ${reach(id).name}`),
        stop: () => fake.streams.delete(id),
      };
    },
    onChange: (listener) => events.on('change', listener),
    onReachability: (listener) => events.on('reachability', listener),
    onStructureChange: (listener) => events.on('structure', listener),
    onAccessChange: (listener) => events.on('access', listener),

    change(id, type, value) {
      set(id, type, value);
      if (access === 'granted' && find(id)?.reachable) events.emit('change', id, type, value);
    },
    setReachable(id, reachable) {
      existing(find(id)).reachable = reachable;
      events.emit('reachability', id, reachable);
    },
    setAccess(next) {
      access = next;
      events.emit('access', next);
    },
    edit(change) {
      change(homes);
      events.emit('structure');
    },
    listenerCount: () => Object.values(events.events).flat().length,
  };
  return fake;
}
