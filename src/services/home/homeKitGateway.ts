import type { Unsubscribe } from 'nanoevents';
import type { CharacteristicType } from '../../domain/accessory';
import { ignore } from '../ignore';
import type { Binding } from './bindings';
import type { HomeGateway } from './HomeGateway';
import { mapDevice, type BoundAccessory } from './mapDevice';
import { mapScenes } from './mapScenes';
import {
  nativeDevices,
  nativeHomes,
  nativeRooms,
  nativeScenes,
  nativeSnapshot,
} from './nativeData';
import { callNative } from './nativeErrors';
import type { NativeHomeKit, NativeHomeKitEvents } from './NativeHomeKit';

export function createHomeKitGateway(native: NativeHomeKit): HomeGateway {
  const byId = new Map<string, BoundAccessory>();
  const byDevice = new Map<string, BoundAccessory[]>();

  function bindingOf(accessoryId: string, type: CharacteristicType): Binding {
    const binding = byId.get(accessoryId)?.bindings.get(type);
    if (!binding) throw new Error(`${accessoryId} has no ${type}`);
    return binding;
  }

  function deviceOf(accessoryId: string): string {
    return byId.get(accessoryId)?.deviceId ?? accessoryId;
  }

  function listen<Name extends keyof NativeHomeKitEvents>(
    name: Name,
    listener: NativeHomeKitEvents[Name],
  ): Unsubscribe {
    const subscription = native.addListener(name, listener);
    return () => subscription.remove();
  }

  return {
    requestAccess: () =>
      callNative(async () => ((await native.requestAccess()) ? 'granted' : 'denied')),

    listHomes: () => callNative(async () => nativeHomes.parse(await native.listHomes())),

    listRooms: (homeId) =>
      callNative(async () =>
        nativeRooms.parse(await native.listRooms(homeId)).map((room) => ({ ...room, homeId })),
      ),

    listAccessories: (homeId) =>
      callNative(async () =>
        nativeDevices.parse(await native.listDevices(homeId)).flatMap((device) => {
          const tiles = mapDevice(device);
          byDevice.set(device.id, tiles);
          for (const tile of tiles) byId.set(tile.accessory.id, tile);
          return tiles.map((tile) => tile.accessory);
        }),
      ),

    listScenes: (homeId) =>
      callNative(async () =>
        mapScenes(nativeScenes.parse(await native.listScenes(homeId)), homeId),
      ),

    read: (accessoryId, type) =>
      callNative(async () => {
        const binding = bindingOf(accessoryId, type);
        for (const source of binding.sources) {
          // Subscribing here, not at listing, spreads it over the app's paced reads.
          native.observe(source.id).catch(ignore);
          source.value = await native.read(source.id).catch((error: unknown) => {
            source.value = null;
            throw error;
          });
        }
        return binding.decode();
      }),

    write: (accessoryId, type, value) =>
      callNative(async () => {
        if (!byId.get(accessoryId)?.accessory.characteristics[type]?.writable) {
          throw new Error(`${accessoryId} has no writable ${type}`);
        }
        for (const raw of bindingOf(accessoryId, type).encode(value)) {
          await native.write(raw.target.id, raw.value, raw.format);
          raw.target.value = raw.value;
        }
      }),

    runScene: (id) => callNative(() => native.runScene(id)),

    snapshot: (id) =>
      callNative(async () => nativeSnapshot.parse(await native.takeSnapshot(deviceOf(id)))),

    cameraStream(id, onEnd) {
      const deviceId = deviceOf(id);
      const stopListening = listen('onStreamEnd', (event) => event.id === deviceId && onEnd());
      return {
        started: callNative(() => native.startStream(deviceId)),
        stop() {
          stopListening();
          native.stopStream(deviceId).catch(ignore);
        },
      };
    },

    onChange: (listener) =>
      listen('onValue', ({ deviceId, id, value }) => {
        for (const { accessory, bindings } of byDevice.get(deviceId) ?? []) {
          for (const [type, binding] of bindings) {
            const source = binding.sources.find((candidate) => candidate.id === id);
            if (!source) continue;
            source.value = value;
            listener(accessory.id, type, binding.decode());
          }
        }
      }),

    onReachability: (listener) =>
      listen('onReachability', ({ id, reachable }) => {
        for (const { accessory } of byDevice.get(id) ?? []) listener(accessory.id, reachable);
      }),

    onStructureChange: (listener) => listen('onStructure', listener),

    onAccessChange: (listener) =>
      listen('onAccess', ({ authorized }) => listener(authorized ? 'granted' : 'denied')),
  };
}
