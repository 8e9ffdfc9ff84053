import type { Range } from '../../domain/range';
import type { WriteFormat } from './NativeHomeKit';

/** Apple's types come short or long, padded or not, in either case. Makers' own stay long. */
export function shortType(type: string): string {
  const upper = type.toUpperCase();
  return /^0*([0-9A-F]+)(?:-0000-1000-8000-0026BB765291)?$/.exec(upper)?.[1] ?? upper;
}

/** A characteristic type, with what HAP says of it for devices that say nothing. */
export interface HapType {
  id: string;
  format: WriteFormat;
  range: Range;
}

export function hapBool(id: string): HapType {
  return { id, format: 'bool', range: { min: 0, max: 1, step: 1 } };
}

export function hapInt(id: string, min: number, max: number): HapType {
  return { id, format: 'int', range: { min, max, step: 1 } };
}

export function hapFloat(id: string, min: number, max: number, step: number): HapType {
  return { id, format: 'float', range: { min, max, step } };
}

// The types that several kinds share. The rest are in their kind's file.
export const ON = hapBool('25');
export const ACTIVE = hapInt('B0', 0, 1);
export const OBSTRUCTION = hapBool('24');
export const CURRENT_POSITION = hapInt('6D', 0, 100);
export const TARGET_POSITION = hapInt('7C', 0, 100);
export const POSITION_STATE = hapInt('72', 0, 2);
export const CURRENT_TEMPERATURE = hapFloat('11', -270, 100, 0.1);
