import type { Accessory, CharacteristicType } from '../../domain/accessory';
import { bindAny, type Binding, type MappedTile } from './bindings';
import { hapInt } from './hap';
import { mapAlarms } from './kinds/alarm';
import { mapBlinds } from './kinds/blind';
import { mapCamera } from './kinds/camera';
import { mapDoors } from './kinds/door';
import { mapFans } from './kinds/fan';
import { mapGarageDoors } from './kinds/garage';
import { mapLights } from './kinds/light';
import { mapLocks } from './kinds/lock';
import { mapOutletsAndSwitches } from './kinds/outlet';
import { mapSensors } from './kinds/sensor';
import { mapThermostats } from './kinds/thermostat';
import type { HapDevice } from './nativeData';
import { withDistinctNames } from './tileNames';

const MAPPINGS = [
  mapLights,
  mapOutletsAndSwitches,
  mapThermostats,
  mapFans,
  mapBlinds,
  mapLocks,
  mapGarageDoors,
  mapDoors,
  mapAlarms,
  mapCamera,
  mapSensors,
];

/** Information, protocol, pairing, bridging, firmware, diagnostics and transport services. */
const BOOKKEEPING = ['3E', 'A2', '55', '62', 'A1', '236', '237', '239', '129', '22A', '701'];

/** Some bridges mark readings as writable too. The app sets only these. */
const SETTABLE: CharacteristicType[] = [
  'power',
  'brightness',
  'hue',
  'saturation',
  'colorTemp',
  'fanSpeed',
  'hvacMode',
  'targetTemp',
  'heatThreshold',
  'coolThreshold',
  'targetPosition',
  'tilt',
];

const LOW_BATTERY = hapInt('79', 0, 1);

export interface BoundAccessory {
  accessory: Accessory;
  deviceId: string;
  bindings: Map<CharacteristicType, Binding>;
}

function unsupported(device: HapDevice): MappedTile[] {
  const isPlumbing =
    device.isBridge ||
    (device.services.length > 0 && device.services.every(({ type }) => BOOKKEEPING.includes(type)));
  if (isPlumbing) return [];
  return [{ id: `${device.id}.other`, name: device.name, kind: 'other', bindings: {} }];
}

function bind(device: HapDevice, tile: MappedTile): BoundAccessory {
  const { id, name, kind, heatsWater } = tile;
  const { roomId, reachable, manufacturer } = device;
  const bindings = new Map<CharacteristicType, Binding>();
  const characteristics: Accessory['characteristics'] = {};
  const values: Record<string, ReturnType<Binding['decode']>> = {};

  const lowBattery = bindAny(device.services, LOW_BATTERY);
  const candidates = Object.entries({ ...tile.bindings, lowBattery });
  for (const [type, binding] of candidates as [CharacteristicType, Binding | undefined][]) {
    if (!binding) continue;
    const { writable, range, options } = binding;
    bindings.set(type, binding);
    characteristics[type] = {
      writable: writable && SETTABLE.includes(type) && !heatsWater,
      range,
      options,
    };
    values[type] = binding.decode();
  }

  return {
    deviceId: device.id,
    bindings,
    accessory: {
      id,
      roomId,
      name,
      kind,
      reachable,
      manufacturer,
      characteristics,
      values,
      heatsWater,
    },
  };
}

export function mapDevice(device: HapDevice): BoundAccessory[] {
  const supported = MAPPINGS.flatMap((mapping) => mapping(device));
  const tiles = supported.length > 0 ? supported : unsupported(device);
  return withDistinctNames(tiles, device.name).map((tile) => bind(device, tile));
}
