import { Characteristic as C, Service as S, type Characteristic } from '@homebridge/hap-nodejs';
import {
  entriesOf,
  typesOf,
  type Accessory,
  type CharacteristicType,
  type Value,
} from '../../src/domain/accessory';
import { groupBy } from '../../src/domain/collections';
import type { Kind } from '../../src/domain/kinds';
import type { FakeHome } from '../buildHome';
import type { DumpCharacteristic, DumpService } from './dump';
import type { HapHome } from './hapHomeKit';

// Written from hap-nodejs's definitions, not from the app's mapping, so that each checks the other.

interface Encoding {
  hap: new () => Characteristic;
  codes?: Value[];
  /** The service that carries it in a sensor. */
  sensor?: { UUID: string };
}

const SERVICES: Partial<Record<Kind, { UUID: string }>> = {
  light: S.Lightbulb,
  outlet: S.Outlet,
  thermostat: S.Thermostat,
  fan: S.Fan,
  blind: S.WindowCovering,
  lock: S.LockMechanism,
  camera: S.CameraRTPStreamManagement,
};

const ENCODINGS: Partial<Record<CharacteristicType, Encoding>> = {
  power: { hap: C.On },
  brightness: { hap: C.Brightness },
  hue: { hap: C.Hue },
  saturation: { hap: C.Saturation },
  colorTemp: { hap: C.ColorTemperature },
  fanSpeed: { hap: C.RotationSpeed },
  hvacMode: { hap: C.TargetHeatingCoolingState, codes: ['off', 'heat', 'cool', 'auto'] },
  currentTemp: { hap: C.CurrentTemperature, sensor: S.TemperatureSensor },
  targetTemp: { hap: C.TargetTemperature },
  lockState: { hap: C.LockCurrentState, codes: ['unlocked', 'locked', 'jammed', 'unknown'] },
  position: { hap: C.CurrentPosition },
  targetPosition: { hap: C.TargetPosition },
  movement: { hap: C.PositionState, codes: ['closing', 'opening', 'stopped'] },
  contact: { hap: C.ContactSensorState, codes: ['closed', 'open'], sensor: S.ContactSensor },
  motion: { hap: C.MotionDetected, sensor: S.MotionSensor },
};

const FIRST_VALUE_IID = 100;

function encodingOf(type: CharacteristicType): Encoding {
  const encoding = ENCODINGS[type];
  if (!encoding) throw new Error(`Add ${type} to ENCODINGS.`);
  return encoding;
}

function encode(type: CharacteristicType, value: Value): number {
  return encodingOf(type).codes?.indexOf(value) ?? Number(value);
}

function iidOf(accessory: Accessory, type: CharacteristicType): number {
  return FIRST_VALUE_IID + typesOf(accessory).indexOf(type);
}

function describe(
  { UUID, props }: Characteristic,
  iid: number,
  value: unknown,
): DumpCharacteristic {
  const { format, perms, minValue, maxValue, minStep } = props;
  return { iid, type: UUID, value, format, perms, minValue, maxValue, minStep };
}

function servicesOf(accessory: Accessory): DumpService[] {
  const own = SERVICES[accessory.kind]?.UUID;
  const groups = groupBy(typesOf(accessory), (type) => own ?? encodingOf(type).sensor?.UUID ?? '');
  if (own && groups.size === 0) groups.set(own, []);
  const information = new S.AccessoryInformation(accessory.name);

  return [
    {
      iid: 1,
      type: information.UUID,
      characteristics: information.characteristics.map((hap, index) =>
        describe(hap, 2 + index, hap.value),
      ),
    },
    ...[...groups].map(([service, types], index) => ({
      iid: 50 + index,
      type: service,
      characteristics: types.map((type) => {
        const value = accessory.values[type] ?? null;
        return describe(
          new (encodingOf(type).hap)(),
          iidOf(accessory, type),
          value === null ? null : encode(type, value),
        );
      }),
    })),
  ];
}

/** The same home as HAP devices, for the real gateway. The first device's aid is 1. */
export function toHapHome({ home, rooms, accessories, scenes }: FakeHome): HapHome {
  return {
    ...home,
    rooms,
    devices: accessories.map((accessory, index) => ({
      aid: index + 1,
      roomId: accessory.roomId,
      reachable: accessory.reachable,
      services: servicesOf(accessory),
    })),
    scenes: scenes.map(({ id, name, changes }) => ({
      id,
      name,
      writes: accessories.flatMap((accessory, index) =>
        entriesOf(changes.find((one) => one.id === accessory.id)?.change ?? {}).map(
          ([type, value]) => ({
            id: `${index + 1}.${iidOf(accessory, type)}`,
            value: encode(type, value),
          }),
        ),
      ),
    })),
  };
}
