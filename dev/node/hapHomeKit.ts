import { CharacteristicEventTypes, type Characteristic } from '@homebridge/hap-nodejs';
import { createNanoEvents, type Emitter } from 'nanoevents';
import type { NativeHomeKit, NativeHomeKitEvents } from '../../src/services/home/NativeHomeKit';
import { wait } from '../wait';
import type { DumpAccessory } from './dump';
import { hapValuesOf, plainDevice, type HapValue, type PlacedAccessory } from './hapDevice';

export interface HapHome {
  id: string;
  name: string;
  rooms: { id: string; name: string; isDefault: boolean }[];
  devices: PlacedAccessory[];
  scenes: {
    id: string;
    name: string;
    ownedByTrigger?: boolean;
    writes: { id: string; value: number }[];
  }[];
}

export interface HapHomeKit extends NativeHomeKit {
  /** By "aid.iid". Changing one's `hap` is a change made on the device. */
  values: Map<string, HapValue>;
  writes: { aid: number; iid: number; value: number | boolean }[];
  /** How long a device takes to answer. */
  latencyMs: (device: PlacedAccessory) => number;
  authorized: boolean;
  events: Emitter<NativeHomeKitEvents>;
}

/** hap-nodejs validates a write only when it comes with a connection. */
const CONNECTION = {} as Parameters<Characteristic['handleSetRequest']>[1];

function failure(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/** One room that holds a dump's devices. In HAP, the first of several is their bridge. */
export function homeOfDump(dump: DumpAccessory[]): HapHome {
  return {
    id: 'home',
    name: 'Home',
    rooms: [{ id: 'room', name: 'Room', isDefault: false }],
    devices: dump.map((device) => ({
      ...device,
      roomId: 'room',
      reachable: true,
      isBridge: device.aid === 1 && dump.length > 1,
    })),
    scenes: [],
  };
}

/** Stands in for the Swift module, in process, with hap-nodejs judging every write. */
export function createHapHomeKit(home: HapHome): HapHomeKit {
  const events = createNanoEvents<NativeHomeKitEvents>();
  const values = new Map(home.devices.flatMap(hapValuesOf));
  const observed = new Set<string>();

  function list<Result>(result: () => Result): Promise<Result> {
    return native.authorized
      ? Promise.resolve(result())
      : Promise.reject(failure('homeAccessNotAuthorized'));
  }

  async function reach(device: PlacedAccessory | undefined): Promise<void> {
    if (!native.authorized) throw failure('homeAccessNotAuthorized');
    if (!device) throw failure('notFound');
    await wait(native.latencyMs(device));
    if (!device.reachable) throw failure('accessoryNotReachable');
  }

  function valueAt(id: string): HapValue {
    const value = values.get(id);
    if (!value) throw failure('notFound');
    return value;
  }

  const deviceAt = (id: string): PlacedAccessory | undefined =>
    home.devices.find(({ aid }) => String(aid) === id);

  const native: HapHomeKit = {
    values,
    writes: [],
    latencyMs: () => 0,
    authorized: true,
    events,
    addListener: (name, listener) => ({ remove: events.on(name, listener) }),

    requestAccess: () => Promise.resolve(native.authorized),
    listHomes: () => list(() => [{ id: home.id, name: home.name, isPrimary: true }]),
    listRooms: () => list(() => home.rooms),
    listDevices: () => list(() => home.devices.map((device) => plainDevice(device, values))),
    listScenes: () =>
      list(() =>
        home.scenes.map(({ writes, ...scene }) => ({
          ...scene,
          actions: writes.map(({ id, value }) => {
            const { device, service, dump } = valueAt(id);
            return { roomId: device.roomId, serviceType: service.type, type: dump.type, value };
          }),
        })),
      ),

    async observe(id) {
      const { device, hap } = valueAt(id);
      await reach(device);
      if (observed.has(id)) return;
      observed.add(id);
      hap.on(CharacteristicEventTypes.CHANGE, ({ newValue, originator }) => {
        // HomeKit doesn't tell an app of its own writes.
        if (!originator)
          events.emit('onValue', { deviceId: String(device.aid), id, value: newValue });
      });
    },
    async read(id) {
      await reach(valueAt(id).device);
      return valueAt(id).hap.value;
    },
    async write(id, number, format) {
      const { device, dump, hap } = valueAt(id);
      await reach(device);
      const value = format === 'bool' ? number !== 0 : number;
      native.writes.push({ aid: device.aid, iid: dump.iid, value });
      if (!dump.perms.includes('pw')) throw failure('readOnlyCharacteristic');
      await hap.handleSetRequest(value, CONNECTION);
    },
    async runScene(id) {
      const writes = home.scenes.find((scene) => scene.id === id)?.writes;
      if (!writes) throw failure('notFound');
      const results = await Promise.allSettled(
        writes.map((write) => native.write(write.id, write.value, 'float')),
      );
      if (results.some(({ status }) => status === 'rejected'))
        throw failure('actionSetExecutionPartialSuccess');
    },

    takeSnapshot: (id) =>
      reach(deviceAt(id)).then(() => ({ handle: `snapshot ${id}`, takenAt: Date.now() })),
    startStream: (id) => reach(deviceAt(id)).then(() => `stream ${id}`),
    stopStream: () => Promise.resolve(),
  };
  return native;
}
