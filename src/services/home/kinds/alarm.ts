import { bindEnum, servicesOf, type MappedTile } from '../bindings';
import { hapInt } from '../hap';
import type { HapDevice } from '../nativeData';

const SECURITY_SYSTEM = '7E';

const CURRENT_STATE = hapInt('66', 0, 4);
const STATES = ['home', 'away', 'night', 'disarmed', 'triggered'] as const;

export function mapAlarms(device: HapDevice): MappedTile[] {
  return servicesOf(device, SECURITY_SYSTEM).map((service) => ({
    id: service.id,
    name: service.name,
    kind: 'alarm',
    bindings: { alarmState: bindEnum(service, CURRENT_STATE, STATES) },
  }));
}
