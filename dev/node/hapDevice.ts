import {
  Characteristic,
  Formats,
  Perms,
  type CharacteristicProps,
  type CharacteristicValue,
} from '@homebridge/hap-nodejs';
import { shortType } from '../../src/services/home/hap';
import type { DumpAccessory, DumpCharacteristic, DumpService } from './dump';

export interface PlacedAccessory extends DumpAccessory {
  roomId: string;
  reachable: boolean;
  isBridge?: boolean;
}

/** One characteristic of a device: what its dump says, and the hap-nodejs object with its value. */
export interface HapValue {
  device: PlacedAccessory;
  service: DumpService;
  dump: DumpCharacteristic;
  hap: Characteristic;
}

const INFORMATION = '3E';
const CAMERA_STREAM = '110';
const NAME = '23';
const MANUFACTURER = '20';

type StandardType = (new () => Characteristic) & { UUID: string };

const STANDARD_TYPES = new Map(
  (Object.values(Characteristic) as Partial<StandardType>[])
    .filter((type): type is StandardType => typeof type?.UUID === 'string')
    .map((type) => [shortType(type.UUID), type]),
);

function idOf({ aid }: DumpAccessory, { iid }: { iid: number }): string {
  return `${aid}.${iid}`;
}

function toHap(dump: DumpCharacteristic): Characteristic {
  const Standard = STANDARD_TYPES.get(shortType(dump.type));
  const hap = Standard
    ? new Standard()
    : new Characteristic('Custom', dump.type, { format: Formats.DATA, perms: [Perms.PAIRED_READ] });
  const { format, minValue, maxValue, minStep, 'valid-values': validValues } = dump;
  const given: Partial<CharacteristicProps> = { format, minValue, maxValue, minStep, validValues };
  // Assigned, because hap-nodejs's setters would correct what the app should see uncorrected.
  Object.assign(
    hap.props,
    Object.fromEntries(Object.entries(given).filter(([, prop]) => prop !== undefined)),
  );
  hap.value = (dump.value ?? null) as CharacteristicValue | null;
  return hap;
}

export function hapValuesOf(device: PlacedAccessory): [string, HapValue][] {
  return device.services.flatMap((service) =>
    service.characteristics.map((dump): [string, HapValue] => [
      idOf(device, dump),
      { device, service, dump, hap: toHap(dump) },
    ]),
  );
}

function textOf(service: DumpService | undefined, type: string): unknown {
  return service?.characteristics.find((one) => shortType(one.type) === type)?.value;
}

/** A device as the Swift module lists it. */
export function plainDevice(device: PlacedAccessory, values: Map<string, HapValue>): object {
  const serviceOf = (type: string): DumpService | undefined =>
    device.services.find((service) => shortType(service.type) === type);
  return {
    id: String(device.aid),
    roomId: device.roomId,
    name: textOf(serviceOf(INFORMATION), NAME),
    manufacturer: textOf(serviceOf(INFORMATION), MANUFACTURER),
    reachable: device.reachable,
    isBridge: device.isBridge ?? false,
    hasCamera: !!serviceOf(CAMERA_STREAM),
    services: device.services.map((service) => ({
      id: idOf(device, service),
      type: service.type,
      name: textOf(service, NAME) ?? '',
      associatedType: service.associatedType,
      characteristics: service.characteristics.map((dump) => ({
        id: idOf(device, dump),
        type: dump.type,
        value: values.get(idOf(device, dump))?.hap.value,
        writable: dump.perms.includes('pw'),
        format: dump.format,
        min: dump.minValue,
        max: dump.maxValue,
        step: dump.minStep,
        validValues: dump['valid-values'],
      })),
    })),
  };
}
