import { bindEnum, bindFlag, servicesOf, type MappedTile } from '../bindings';
import { hapInt, OBSTRUCTION } from '../hap';
import type { HapDevice } from '../nativeData';

const GARAGE_DOOR_OPENER = '41';

const CURRENT_STATE = hapInt('E', 0, 4);
const STATES = ['open', 'closed', 'opening', 'closing', 'stopped'] as const;

export function mapGarageDoors(device: HapDevice): MappedTile[] {
  return servicesOf(device, GARAGE_DOOR_OPENER).map((service) => ({
    id: service.id,
    name: service.name,
    kind: 'garage',
    bindings: {
      doorState: bindEnum(service, CURRENT_STATE, STATES),
      obstructed: bindFlag(service, OBSTRUCTION),
    },
  }));
}
