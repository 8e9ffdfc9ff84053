import { fit, fitAboveZero, PERCENT, stepCount, type Range } from '../../../domain/range';
import { bindFlag, bindNumber, servicesOf, type Binding, type MappedTile } from '../bindings';
import { ACTIVE, hapFloat, ON } from '../hap';
import type { HapDevice, HapService } from '../nativeData';

const FAN = '40';
const FAN_V2 = 'B7';
const AIR_PURIFIER = 'BB';
export const FANS = [FAN, FAN_V2, AIR_PURIFIER];

const ROTATION_SPEED = hapFloat('29', 0, 100, 1);

/** Every speed of a fan that has fewer than a hundred. */
function speedsOf(range: Range): number[] | undefined {
  const steps = stepCount(range);
  if (range.stops || steps >= 100) return range.stops;
  return Array.from({ length: steps + 1 }, (_, step) => range.min + step * range.step);
}

/** Speed as a percentage of the fan's top speed, which may be 3 as well as 100. */
function bindSpeed(service: HapService): Binding<number> | undefined {
  const raw = bindNumber(service, ROTATION_SPEED);
  if (!raw || raw.range.max <= 0) return undefined;
  const toPercent = (speed: number): number =>
    speed > 0 ? Math.max(1, Math.round((speed / raw.range.max) * 100)) : 0;

  return {
    ...raw,
    range: { ...PERCENT, stops: speedsOf(raw.range)?.map(toPercent) },
    decode() {
      const speed = raw.decode();
      return speed === null ? null : toPercent(speed);
    },
    encode(percent) {
      const speed = (percent / 100) * raw.range.max;
      return raw.encode(percent > 0 ? fitAboveZero(speed, raw.range) : fit(0, raw.range));
    },
  };
}

export function mapFans(device: HapDevice): MappedTile[] {
  return servicesOf(device, ...FANS).map((service) => ({
    id: service.id,
    name: service.name,
    kind: 'fan',
    bindings: {
      power: bindFlag(service, ACTIVE) ?? bindFlag(service, ON),
      fanSpeed: bindSpeed(service),
    },
  }));
}
