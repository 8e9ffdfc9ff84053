import { bindEnum, servicesOf, type MappedTile } from '../bindings';
import { hapInt } from '../hap';
import type { HapDevice } from '../nativeData';

const LOCK_MECHANISM = '45';

// The target state is left out: it goes stale when the lock is turned by hand.
const CURRENT_STATE = hapInt('1D', 0, 3);

export function mapLocks(device: HapDevice): MappedTile[] {
  return servicesOf(device, LOCK_MECHANISM).map((service) => ({
    id: service.id,
    name: service.name,
    kind: 'lock',
    bindings: {
      lockState: bindEnum(service, CURRENT_STATE, ['unlocked', 'locked', 'jammed', 'unknown']),
    },
  }));
}
