import type { HvacMode } from '../../../domain/accessory';
import {
  bindEnum,
  bindFlag,
  bindNumber,
  servicesOf,
  type Binding,
  type MappedTile,
} from '../bindings';
import { ACTIVE, CURRENT_TEMPERATURE, hapFloat, hapInt, type HapType } from '../hap';
import { allows } from '../metadata';
import type { HapDevice, HapService } from '../nativeData';

const THERMOSTAT = '4A';
const HEATER_COOLER = 'BC';
const VALVE = 'D0';

const THERMOSTAT_STATE = hapInt('F', 0, 2);
const THERMOSTAT_MODE = hapInt('33', 0, 3);
const HEATER_COOLER_STATE = hapInt('B1', 0, 3);
const HEATER_COOLER_MODE = hapInt('B2', 0, 2);
const TARGET_TEMPERATURE = hapFloat('35', 10, 38, 0.1);
const HEATING_THRESHOLD = hapFloat('12', 0, 25, 0.1);
const COOLING_THRESHOLD = hapFloat('D', 10, 35, 0.1);

function bindMode(
  service: HapService,
  type: HapType,
  modes: HvacMode[],
): Binding<HvacMode> | undefined {
  const mode = bindEnum(service, type, modes);
  const codes = bindNumber(service, type)?.range;
  return mode && codes && { ...mode, options: modes.filter((_, code) => allows(codes, code)) };
}

/** A heater-cooler has no Off among its modes: that is its separate `Active`. */
function bindHeaterCoolerMode(service: HapService): Binding<HvacMode> | undefined {
  const mode = bindMode(service, HEATER_COOLER_MODE, ['auto', 'heat', 'cool']);
  const active = bindFlag(service, ACTIVE);
  if (!mode || !active) return mode;

  const isOffered = (option: HvacMode): boolean =>
    mode.writable ? mode.options?.includes(option) === true : option === mode.decode();
  return {
    writable: active.writable,
    options: ['off', ...(['heat', 'cool', 'auto'] as const).filter(isOffered)],
    sources: [...active.sources, ...mode.sources],
    decode() {
      const isOn = active.decode();
      if (isOn === null) return null;
      return isOn ? mode.decode() : 'off';
    },
    encode(wanted) {
      if (wanted === 'off') return active.encode(false);
      return [...(mode.writable ? mode.encode(wanted) : []), ...active.encode(true)];
    },
  };
}

function bindOperation(service: HapService): MappedTile['bindings'] {
  if (service.type === HEATER_COOLER) {
    return {
      hvacMode: bindHeaterCoolerMode(service),
      hvacState: bindEnum(service, HEATER_COOLER_STATE, ['idle', 'idle', 'heating', 'cooling']),
    };
  }
  return {
    hvacMode: bindMode(service, THERMOSTAT_MODE, ['off', 'heat', 'cool', 'auto']),
    hvacState: bindEnum(service, THERMOSTAT_STATE, ['idle', 'heating', 'cooling']),
  };
}

export function mapThermostats(device: HapDevice): MappedTile[] {
  return servicesOf(device, THERMOSTAT, HEATER_COOLER).map((service) => ({
    id: service.id,
    name: service.name,
    kind: 'thermostat',
    heatsWater: service.type === HEATER_COOLER && servicesOf(device, VALVE).length > 0,
    bindings: {
      ...bindOperation(service),
      currentTemp: bindNumber(service, CURRENT_TEMPERATURE),
      targetTemp: bindNumber(service, TARGET_TEMPERATURE),
      heatThreshold: bindNumber(service, HEATING_THRESHOLD),
      coolThreshold: bindNumber(service, COOLING_THRESHOLD),
    },
  }));
}
