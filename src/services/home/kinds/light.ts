import { bindFlag, bindNumber, servicesOf, type MappedTile } from '../bindings';
import { hapFloat, hapInt, ON } from '../hap';
import type { HapDevice } from '../nativeData';

export const LIGHTBULB = '43';

const BRIGHTNESS = hapInt('8', 0, 100);
const HUE = hapFloat('13', 0, 360, 1);
const SATURATION = hapFloat('2F', 0, 100, 1);
const COLOR_TEMPERATURE = hapInt('CE', 140, 500);

export function mapLights(device: HapDevice): MappedTile[] {
  return servicesOf(device, LIGHTBULB).map((service) => ({
    id: service.id,
    name: service.name,
    kind: 'light',
    bindings: {
      power: bindFlag(service, ON),
      brightness: bindNumber(service, BRIGHTNESS),
      hue: bindNumber(service, HUE),
      saturation: bindNumber(service, SATURATION),
      colorTemp: bindNumber(service, COLOR_TEMPERATURE),
    },
  }));
}
