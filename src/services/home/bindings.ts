import type { Characteristic, CharacteristicType, Value, ValueTypes } from '../../domain/accessory';
import type { Kind } from '../../domain/kinds';
import type { Range } from '../../domain/range';
import type { HapType } from './hap';
import { formatOf, rangeOf } from './metadata';
import {
  findCharacteristic,
  type HapCharacteristic,
  type HapDevice,
  type HapService,
} from './nativeData';
import type { WriteFormat } from './NativeHomeKit';

interface RawWrite {
  target: HapCharacteristic;
  value: number;
  format: WriteFormat;
}

/** Ties one of the app's values to the HAP characteristics behind it. */
export interface Binding<Bound extends Value = Value> extends Characteristic {
  /** What must be read to know the value. The gateway keeps their `value` current. */
  sources: HapCharacteristic[];
  decode(): Bound | null;
  encode(value: Bound): RawWrite[];
}

/** What a kind's mapping makes of a device. An undefined binding is an absent characteristic. */
export interface MappedTile {
  id: string;
  name: string;
  kind: Kind;
  bindings: { [Type in CharacteristicType]?: Binding<ValueTypes[Type]> };
  heatsWater?: boolean;
}

// A reading at a limit can miss it by the error of a 32-bit float.
const LIMIT_TOLERANCE = 1e-3;

export function servicesOf(device: HapDevice, ...types: string[]): HapService[] {
  return device.services.filter((service) => types.includes(service.type));
}

export function bindNumber(
  service: HapService | undefined,
  type: HapType,
): (Binding<number> & { range: Range }) | undefined {
  const source = findCharacteristic(service, type);
  if (!source) return undefined;
  const range = rangeOf(source, type);
  return {
    writable: source.writable,
    range,
    sources: [source],
    decode() {
      const { value } = source;
      if (typeof value !== 'number') return null;
      const isInRange =
        value >= range.min - LIMIT_TOLERANCE && value <= range.max + LIMIT_TOLERANCE;
      return isInRange ? value : null;
    },
    encode: (value) => [{ target: source, value, format: formatOf(source, type) }],
  };
}

/** `meanings` is indexed by HAP's code. */
export function bindEnum<const Meaning extends Value>(
  service: HapService | undefined,
  type: HapType,
  meanings: readonly (Meaning | null)[],
): Binding<Meaning> | undefined {
  const source = findCharacteristic(service, type);
  if (!source) return undefined;
  // Devices send true and 1 for each other, but only a yes-or-no type can take that as an answer.
  const takesBooleans = type.range.max === 1;
  return {
    writable: source.writable,
    sources: [source],
    decode() {
      const { value } = source;
      const code = takesBooleans && typeof value === 'boolean' ? Number(value) : value;
      return typeof code === 'number' ? (meanings[code] ?? null) : null;
    },
    encode: (meaning) => [
      { target: source, value: meanings.indexOf(meaning), format: formatOf(source, type) },
    ],
  };
}

export function bindFlag(
  service: HapService | undefined,
  type: HapType,
): Binding<boolean> | undefined {
  return bindEnum(service, type, [false, true]);
}

/** One flag over several services, such as an alarm panel's zones. Any yes is a yes. */
export function bindAny(services: HapService[], type: HapType): Binding<boolean> | undefined {
  const parts = services.flatMap((service) => bindFlag(service, type) ?? []);
  if (parts.length === 0) return undefined;
  return {
    writable: false,
    sources: parts.flatMap((part) => part.sources),
    decode() {
      const answers = parts.map((part) => part.decode());
      if (answers.includes(true)) return true;
      return answers.includes(null) ? null : false;
    },
    encode: () => [],
  };
}
