import { only } from '../../../domain/collections';
import {
  bindAny,
  bindEnum,
  bindNumber,
  servicesOf,
  type Binding,
  type MappedTile,
} from '../bindings';
import { CURRENT_TEMPERATURE, hapBool, hapFloat, hapInt, type HapType } from '../hap';
import type { HapDevice, HapService } from '../nativeData';

interface Sensor {
  service: string;
  reading: HapType;
}

const SENSORS = {
  temperature: { service: '8A', reading: CURRENT_TEMPERATURE },
  humidity: { service: '82', reading: hapFloat('10', 0, 100, 1) },
  airQuality: { service: '8D', reading: hapInt('95', 0, 5) },
  contact: { service: '80', reading: hapInt('6A', 0, 1) },
  motion: { service: '85', reading: hapBool('22') },
  occupancy: { service: '86', reading: hapInt('71', 0, 1) },
  leak: { service: '83', reading: hapInt('70', 0, 1) },
  smoke: { service: '87', reading: hapInt('76', 0, 1) },
  carbonMonoxide: { service: '7F', reading: hapInt('69', 0, 1) },
} satisfies Record<string, Sensor>;

const SENSOR_SERVICES = Object.values(SENSORS).map(({ service }) => service);
const AIR_QUALITIES = [null, 'excellent', 'good', 'fair', 'inferior', 'poor'] as const;

function asContact(apart: Binding<boolean> | undefined): Binding<'open' | 'closed'> | undefined {
  if (!apart) return undefined;
  return {
    ...apart,
    decode() {
      const isApart = apart.decode();
      if (isApart === null) return null;
      return isApart ? 'open' : 'closed';
    },
    encode: () => [],
  };
}

export function mapSensors(device: HapDevice): MappedTile[] {
  const services = servicesOf(device, ...SENSOR_SERVICES);
  if (services.length === 0) return [];
  const { temperature, humidity, airQuality } = SENSORS;
  const first = ({ service }: Sensor): HapService | undefined => servicesOf(device, service)[0];
  const detected = ({ service, reading }: Sensor): Binding<boolean> | undefined =>
    bindAny(servicesOf(device, service), reading);

  return [
    {
      id: `${device.id}.sensor`,
      name: only(services)?.name ?? device.name,
      kind: 'sensor',
      bindings: {
        smoke: detected(SENSORS.smoke),
        carbonMonoxide: detected(SENSORS.carbonMonoxide),
        leak: detected(SENSORS.leak),
        contact: asContact(detected(SENSORS.contact)),
        currentTemp: bindNumber(first(temperature), temperature.reading),
        humidity: bindNumber(first(humidity), humidity.reading),
        airQuality: bindEnum(first(airQuality), airQuality.reading, AIR_QUALITIES),
        motion: detected(SENSORS.motion),
        occupancy: detected(SENSORS.occupancy),
      },
    },
  ];
}
