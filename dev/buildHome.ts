import type { Accessory, Change, Readings } from '../src/domain/accessory';
import type { Listing, Scene } from '../src/domain/home';
import type { Kind } from '../src/domain/kinds';
import { PERCENT } from '../src/domain/range';

export interface FakeHome extends Listing {
  scenes: (Scene & { changes: { id: string; change: Change }[] })[];
}

export type Device = Omit<Accessory, 'id' | 'roomId'>;

const CONTROLS: Accessory['characteristics'] = {
  power: { writable: true },
  brightness: { writable: true, range: PERCENT },
  hue: { writable: true, range: { min: 0, max: 360, step: 1 } },
  saturation: { writable: true, range: PERCENT },
  colorTemp: { writable: true, range: { min: 153, max: 454, step: 1 } },
  fanSpeed: { writable: true, range: PERCENT },
  hvacMode: { writable: true, options: ['off', 'heat', 'cool', 'auto'] },
  targetTemp: { writable: true, range: { min: 10, max: 32, step: 0.5 } },
  heatThreshold: { writable: true, range: { min: 10, max: 25, step: 0.5 } },
  coolThreshold: { writable: true, range: { min: 16, max: 35, step: 0.5 } },
  targetPosition: { writable: true, range: PERCENT },
  tilt: { writable: true, range: { min: -90, max: 90, step: 1 } },
};

/** A device with one characteristic for each of its values. */
export function device(
  kind: Kind,
  name: string,
  values: Readings = {},
  more?: Partial<Device>,
): Device {
  const characteristics = Object.fromEntries(
    (Object.keys(values) as (keyof Readings)[]).map((type) => [
      type,
      CONTROLS[type] ?? { writable: false },
    ]),
  );
  return { kind, name, values, characteristics, reachable: true, manufacturer: 'Demo', ...more };
}

/** `scenes` gives each scene's changes by device name. Every id starts with `homeId`. */
export function buildHome(
  name: string,
  rooms: Record<string, Device[]>,
  scenes: Record<string, Record<string, Change>> = {},
  homeId = 'home',
): FakeHome {
  const roomIdOf = (room: string): string => `${homeId}:${room}`;
  const accessories = Object.entries(rooms).flatMap(([room, devices]) =>
    devices.map((one, index) => ({
      ...one,
      id: `${roomIdOf(room)}:${index}`,
      roomId: roomIdOf(room),
    })),
  );

  return {
    home: { id: homeId, name, isPrimary: homeId === 'home' },
    accessories,
    rooms: [...new Set([...Object.keys(rooms), 'Default Room'])].map((room) => ({
      id: roomIdOf(room),
      homeId,
      name: room,
      isDefault: room === 'Default Room',
    })),
    scenes: Object.entries(scenes).map(([scene, changes]) => {
      const touched = accessories.filter((accessory) => accessory.name in changes);
      return {
        id: `${homeId}:scene:${scene}`,
        homeId,
        name: scene,
        roomIds: [...new Set(touched.map(({ roomId }) => roomId))],
        lowersSecurity: Object.values(changes).some(
          ({ lockState, doorState }) => lockState === 'unlocked' || doorState === 'open',
        ),
        changes: touched.map((one) => ({ id: one.id, change: changes[one.name] ?? {} })),
      };
    }),
  };
}
