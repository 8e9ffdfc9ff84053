import { has, valueOf, type LiveAccessory } from '../domain/accessory';
import type { SecuritySummary } from '../domain/security';
import { setpointsOf, toDisplay, type TemperatureUnit } from '../domain/temperature';
import { t } from '.';

export const UNKNOWN = '–';

type Parts = (string | false | null | undefined)[];

export function joinParts(parts: Parts, separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

export function percentText(value: number | null): string {
  return value === null ? UNKNOWN : t('unit.percent', { value: Math.round(value) });
}

export function temperatureText(celsius: number | null, unit: TemperatureUnit): string {
  return celsius === null ? UNKNOWN : t('unit.degrees', { value: toDisplay(celsius, unit) });
}

function powerText(accessory: LiveAccessory): string {
  const power = valueOf(accessory, 'power');
  if (power === null) return UNKNOWN;
  if (!power) return t('state.off');
  const level = valueOf(accessory, 'brightness') ?? valueOf(accessory, 'fanSpeed');
  return level ? percentText(level) : t('state.on');
}

/** What a thermostat measures and does, without its settings. */
export function climateParts(thermostat: LiveAccessory, unit: TemperatureUnit): Parts {
  const value = temperatureText(valueOf(thermostat, 'currentTemp'), unit);
  const work = valueOf(thermostat, 'hvacState');
  return [
    has(thermostat, 'currentTemp') && t('thermostat.now', { value }),
    work !== null && work !== 'idle' && t(`state.${work}`),
  ];
}

function thermostatParts(thermostat: LiveAccessory, unit: TemperatureUnit): Parts {
  const mode = valueOf(thermostat, 'hvacMode');
  const setpoints = setpointsOf(thermostat).map((type) =>
    temperatureText(valueOf(thermostat, type), unit),
  );
  return [
    mode && t(`thermostat.mode.${mode}`),
    setpoints.join('–'),
    ...climateParts(thermostat, unit),
  ];
}

function blindText(blind: LiveAccessory): string {
  const movement = valueOf(blind, 'movement');
  const position = valueOf(blind, 'position');
  if (movement === 'opening' || movement === 'closing') return t(`state.${movement}`);
  if (position === null) return UNKNOWN;
  if (position === 0) return t('state.closed');
  return position === 100
    ? t('state.open')
    : t('blind.partlyOpen', { value: percentText(position) });
}

function sensorParts(sensor: LiveAccessory, unit: TemperatureUnit): Parts {
  const { contact, currentTemp = null, humidity = null, airQuality } = sensor.values;
  const flagText = (type: 'smoke' | 'carbonMonoxide' | 'leak' | 'motion' | 'occupancy'): string => {
    const flag = valueOf(sensor, type);
    return flag === null ? UNKNOWN : t(`sensor.${type}.${flag ? 'yes' : 'no'}`);
  };
  const hazards = (['smoke', 'carbonMonoxide', 'leak'] as const).filter((type) =>
    has(sensor, type),
  );
  const presence = (['motion', 'occupancy'] as const).filter((type) => has(sensor, type));

  const main = [
    ...hazards.map(flagText),
    has(sensor, 'contact') && (contact ? t(`state.${contact}`) : UNKNOWN),
    has(sensor, 'currentTemp') && temperatureText(currentTemp, unit),
    has(sensor, 'humidity') && t('sensor.humidity', { value: percentText(humidity) }),
    has(sensor, 'airQuality') && (airQuality ? t(`sensor.air.${airQuality}`) : UNKNOWN),
  ].filter(Boolean);
  // An empty room is only worth saying when the device measures nothing else.
  const notable = main.length > 0 ? presence.filter((type) => valueOf(sensor, type)) : presence;
  return [...main, ...notable.map(flagText)];
}

function entryText({ values }: LiveAccessory): string {
  const state = values.lockState ?? values.doorState;
  return joinParts([
    state ? t(`state.${state}`) : UNKNOWN,
    values.obstructed && t('state.obstructed'),
  ]);
}

/** The state that a tile shows under its name. */
export function stateText(
  accessory: LiveAccessory,
  unit: TemperatureUnit,
  separator?: string,
): string {
  switch (accessory.kind) {
    case 'light':
    case 'outlet':
    case 'switch':
    case 'fan':
      return powerText(accessory);
    case 'thermostat':
      return joinParts(thermostatParts(accessory, unit), separator) || UNKNOWN;
    case 'blind':
      return blindText(accessory);
    case 'lock':
    case 'garage':
    case 'door':
      return entryText(accessory);
    case 'alarm':
      return accessory.values.alarmState ? t(`alarm.${accessory.values.alarmState}`) : UNKNOWN;
    case 'sensor':
      return joinParts(sensorParts(accessory, unit), separator) || UNKNOWN;
    case 'camera':
      return t('kind.camera');
    case 'other':
      return t('state.unsupported');
  }
}

/** Why the state may not be current, if it may not. */
function doubtText({ reachable, checking }: LiveAccessory): string | null {
  if (!reachable) return t('state.offline');
  return checking ? t('state.checking') : null;
}

/** All the state that a tile shows, its badges included. */
export function statusText(accessory: LiveAccessory, unit: TemperatureUnit): string {
  return joinParts([
    doubtText(accessory),
    stateText(accessory, unit),
    accessory.values.lowBattery && t('state.lowBattery'),
  ]);
}

/** The summary's phrases, most urgent first. */
export function securityTexts(summary: SecuritySummary): string[] {
  switch (summary.level) {
    case 'hazard':
      return summary.hazards.map((hazard) => t(`security.${hazard}`));
    case 'concern':
      return summary.concerns.map(({ concern, count }) => t(`security.${concern}`, { count }));
    default:
      return [t(`security.${summary.level}`)];
  }
}
