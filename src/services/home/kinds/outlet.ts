import type { Kind } from '../../../domain/kinds';
import { bindFlag, servicesOf, type MappedTile } from '../bindings';
import { ON } from '../hap';
import type { HapDevice, HapService } from '../nativeData';
import { FANS } from './fan';
import { LIGHTBULB } from './light';

const OUTLET = '47';
const SWITCH = '49';

function displayedKind({ type, associatedType = '' }: HapService): Kind {
  if (associatedType === LIGHTBULB) return 'light';
  if (FANS.includes(associatedType)) return 'fan';
  return type === OUTLET ? 'outlet' : 'switch';
}

export function mapOutletsAndSwitches(device: HapDevice): MappedTile[] {
  return servicesOf(device, OUTLET, SWITCH).map((service) => ({
    id: service.id,
    name: service.name,
    kind: displayedKind(service),
    bindings: { power: bindFlag(service, ON) },
  }));
}
