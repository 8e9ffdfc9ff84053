import { has, valueOf, type LiveAccessory } from './accessory';
import { clamp, fit, type Range } from './range';

export type TemperatureUnit = 'celsius' | 'fahrenheit';
export type Setpoint = 'targetTemp' | 'heatThreshold' | 'coolThreshold';

/** The number shown: tenths of a degree Celsius, or whole degrees Fahrenheit. */
export function toDisplay(celsius: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? Math.round(celsius * 10) / 10 : Math.round(celsius * 1.8 + 32);
}

function toCelsius(shown: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? shown : (shown - 32) / 1.8;
}

/** The value that one tap writes, or null at the limit. */
export function stepTemperature(
  celsius: number,
  direction: 1 | -1,
  range: Range,
  unit: TemperatureUnit,
): number | null {
  const shown = toDisplay(celsius, unit);
  const moves = (value: number): boolean => (toDisplay(value, unit) - shown) * direction > 0;
  if (!moves(fit(direction > 0 ? range.max : range.min, range))) return null;

  const tick = unit === 'celsius' ? 0.5 : 1;
  const start = toDisplay(clamp(celsius, range.min, range.max), unit);
  let goal = (direction > 0 ? Math.floor(start / tick) : Math.ceil(start / tick)) * tick;
  let next: number;
  // A coarse device snaps the first ticks back to where it was.
  do {
    goal += direction * tick;
    next = fit(toCelsius(goal, unit), range);
  } while (!moves(next));
  return next;
}

/** The setpoints that steer the thermostat in its present mode. */
export function setpointsOf(thermostat: LiveAccessory): Setpoint[] {
  const mode = valueOf(thermostat, 'hvacMode');
  const present = (types: Setpoint[]): Setpoint[] => types.filter((type) => has(thermostat, type));
  const thresholds = present(['heatThreshold', 'coolThreshold']);
  if (mode === 'auto' && thresholds.length === 2) return thresholds;
  if (has(thermostat, 'targetTemp')) return ['targetTemp'];
  if (mode === 'heat') return present(['heatThreshold']);
  if (mode === 'cool') return present(['coolThreshold']);
  return mode === 'auto' ? thresholds : [];
}

/** The reading of the first thermometer in the room that is online and has one. */
export function roomTemperature(accessories: LiveAccessory[]): number | null {
  const thermometer = accessories.find(
    (accessory) =>
      accessory.reachable && !accessory.heatsWater && valueOf(accessory, 'currentTemp') !== null,
  );
  return thermometer ? valueOf(thermometer, 'currentTemp') : null;
}
