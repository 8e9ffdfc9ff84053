import {
  entriesOf,
  isWritable,
  valueOf,
  type Change,
  type Characteristic,
  type CharacteristicType,
  type LiveAccessory,
  type Value,
} from './accessory';
import type { Kind } from './kinds';
import { fit, fitAboveZero } from './range';

export interface AccessoryChange {
  id: string;
  change: Change;
}

const NEVER_WRITTEN: Kind[] = ['lock', 'garage', 'door', 'alarm'];

/** Turns what the user asked for into the values that the device accepts, which may be none. */
export function planChange(accessory: LiveAccessory, wanted: Change): Change {
  const plan: Change = {};
  if (NEVER_WRITTEN.includes(accessory.kind)) return plan;

  for (const [type, value] of entriesOf(wanted)) {
    const characteristic = accessory.characteristics[type];
    if (!characteristic?.writable || !accepts(characteristic, value)) continue;
    const { range } = characteristic;

    if (!range || typeof value !== 'number') {
      Object.assign(plan, { [type]: value });
    } else if (type === 'brightness' || type === 'fanSpeed') {
      const power = value > 0;
      if (power) plan[type] = fitAboveZero(value, range);
      if (needsPower(accessory, power)) plan.power = power;
    } else {
      Object.assign(plan, { [type]: fit(value, range) });
    }
  }
  return crossesThresholds(accessory, plan) ? {} : plan;
}

function accepts({ range, options }: Characteristic, value: Value): boolean {
  if (range) return Number.isFinite(value);
  if (options) return options.some((option) => option === value);
  return typeof value === 'boolean';
}

function needsPower(accessory: LiveAccessory, power: boolean): boolean {
  const isKnownToMatch = accessory.reachable && valueOf(accessory, 'power') === power;
  return isWritable(accessory, 'power') && !isKnownToMatch;
}

function crossesThresholds(accessory: LiveAccessory, plan: Change): boolean {
  const low = valueOf(accessory, 'heatThreshold');
  const high = valueOf(accessory, 'coolThreshold');
  if (valueOf(accessory, 'hvacMode') !== 'auto' || low === null || high === null) return false;
  const gap = (plan.coolThreshold ?? high) - (plan.heatThreshold ?? low);
  // A pair that arrives crossed may still be moved back towards order.
  return gap < 0 && gap < high - low;
}

/** The unsent writes that would undo this change if they went out after it. */
export function supersededBy(plan: Change): CharacteristicType[] {
  if (plan.power === false) return ['brightness', 'fanSpeed'];
  if (plan.colorTemp !== undefined) return ['hue', 'saturation'];
  if (plan.hue !== undefined || plan.saturation !== undefined) return ['colorTemp'];
  return [];
}

/** The accessory as it will look once the change is sent. */
export function withChange(accessory: LiveAccessory, wanted: Change): LiveAccessory {
  return { ...accessory, pending: { ...accessory.pending, ...planChange(accessory, wanted) } };
}
