import type { Range } from '../../domain/range';
import type { HapType } from './hap';
import type { HapCharacteristic } from './nativeData';
import type { WriteFormat } from './NativeHomeKit';

export function formatOf({ format }: HapCharacteristic, type: HapType): WriteFormat {
  if (format === 'bool' || format === 'float') return format;
  return format?.includes('int') ? 'int' : type.format;
}

/** The device's own range, with HAP's defaults where it gives none or gives nonsense. */
export function rangeOf(source: HapCharacteristic, type: HapType): Range {
  const given = {
    min: source.min ?? type.range.min,
    max: source.max ?? type.range.max,
    step: source.step && source.step > 0 ? source.step : type.range.step,
  };
  const typed = formatOf(source, type) === 'float' ? given : wholeNumbersOf(given);
  const range = typed.min <= typed.max ? typed : type.range;

  const stops = source.validValues?.filter((value) => value >= range.min && value <= range.max);
  return stops?.length ? { ...range, stops: stops.sort((a, b) => a - b) } : range;
}

function wholeNumbersOf({ min, max, step }: Range): Range {
  return { min: Math.ceil(min), max: Math.floor(max), step: Math.max(1, Math.round(step)) };
}

/** Whether the device allows one code of an enumeration, such as a mode. */
export function allows(range: Range, code: number): boolean {
  return range.stops ? range.stops.includes(code) : code >= range.min && code <= range.max;
}
