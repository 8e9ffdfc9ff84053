import type { Kind } from './kinds';
import type { Range } from './range';

export type HvacMode = 'off' | 'heat' | 'cool' | 'auto';

/** Every value that the app understands. Temperatures are Celsius, and colour temperature mireds. */
export interface ValueTypes {
  power: boolean;
  brightness: number;
  hue: number;
  saturation: number;
  colorTemp: number;
  fanSpeed: number;
  hvacMode: HvacMode;
  hvacState: 'idle' | 'heating' | 'cooling';
  currentTemp: number;
  targetTemp: number;
  heatThreshold: number;
  coolThreshold: number;
  lockState: 'locked' | 'unlocked' | 'jammed' | 'unknown';
  doorState: 'open' | 'closed' | 'opening' | 'closing' | 'stopped';
  obstructed: boolean;
  position: number;
  targetPosition: number;
  movement: 'opening' | 'closing' | 'stopped';
  tilt: number;
  humidity: number;
  contact: 'open' | 'closed';
  motion: boolean;
  occupancy: boolean;
  leak: boolean;
  smoke: boolean;
  carbonMonoxide: boolean;
  airQuality: 'excellent' | 'good' | 'fair' | 'inferior' | 'poor';
  alarmState: 'home' | 'away' | 'night' | 'disarmed' | 'triggered';
  lowBattery: boolean;
}

export type CharacteristicType = keyof ValueTypes;
export type Value = ValueTypes[CharacteristicType];

/** What a device last reported. Null is unknown. */
export type Readings = { [Type in CharacteristicType]?: ValueTypes[Type] | null };

/** Values to set. */
export type Change = Partial<ValueTypes>;

export interface Characteristic {
  writable: boolean;
  range?: Range;
  options?: HvacMode[];
}

/** One tile: a HomeKit service, a camera, or all the sensors of one device. */
export interface Accessory {
  id: string;
  roomId: string;
  name: string;
  kind: Kind;
  reachable: boolean;
  manufacturer: string;
  characteristics: Partial<Record<CharacteristicType, Characteristic>>;
  values: Readings;
  /** A shower's temperature is not the room's. */
  heatsWater?: boolean;
}

export interface LiveAccessory extends Accessory {
  /** Asked for and not yet confirmed. Kept apart so that a revert only has to drop it. */
  pending: Change;
  /** A way into the home that has not answered since the app last lost sight of it. */
  checking: boolean;
  /** Lamps keep reporting their old hue while they shine white, so the app tracks the later one. */
  colorMode?: 'white' | 'color';
}

export function entriesOf(change: Change): [CharacteristicType, Value][] {
  return Object.entries(change) as [CharacteristicType, Value][];
}

export function typesOf(accessory: Accessory): CharacteristicType[] {
  return Object.keys(accessory.characteristics) as CharacteristicType[];
}

export function has(accessory: Accessory, type: CharacteristicType): boolean {
  return type in accessory.characteristics;
}

export function isWritable(accessory: Accessory, type: CharacteristicType): boolean {
  return accessory.characteristics[type]?.writable === true;
}

/** The value to show: the pending one, else the confirmed one, else null for unknown. */
export function valueOf<Type extends CharacteristicType>(
  accessory: LiveAccessory,
  type: Type,
): ValueTypes[Type] | null {
  return accessory.pending[type] ?? accessory.values[type] ?? null;
}

export function isActive(accessory: LiveAccessory): boolean {
  if (!accessory.reachable) return false;
  const door = valueOf(accessory, 'doorState');
  return (
    valueOf(accessory, 'power') === true ||
    valueOf(accessory, 'lockState') === 'unlocked' ||
    (door !== null && door !== 'closed')
  );
}

/** Brightness or speed as a slider shows it: zero while the device is off. */
export function levelOf(accessory: LiveAccessory, type: 'brightness' | 'fanSpeed'): number | null {
  const power = valueOf(accessory, 'power');
  if (power === null) return null;
  return power ? valueOf(accessory, type) : 0;
}
