import type { ValueTypes } from '../../../domain/accessory';
import { bindFlag, bindNumber, servicesOf, type Binding, type MappedTile } from '../bindings';
import { CURRENT_POSITION, OBSTRUCTION } from '../hap';
import type { HapDevice, HapService } from '../nativeData';
import { bindMovement } from './blind';

export const MOTORISED_DOOR = '81';

/** A motorised door reports a position, which is read here as a garage door's states. */
function bindDoorState(service: HapService): Binding<ValueTypes['doorState']> | undefined {
  const position = bindNumber(service, CURRENT_POSITION);
  const movement = bindMovement(service);
  if (!position) return undefined;
  return {
    writable: false,
    sources: [...position.sources, ...(movement?.sources ?? [])],
    decode() {
      const moving = movement?.decode();
      if (moving === 'opening' || moving === 'closing') return moving;
      const percentOpen = position.decode();
      if (percentOpen === null) return null;
      return percentOpen === 0 ? 'closed' : 'open';
    },
    encode: () => [],
  };
}

export function mapDoors(device: HapDevice): MappedTile[] {
  return servicesOf(device, MOTORISED_DOOR).map((service) => ({
    id: service.id,
    name: service.name,
    kind: 'door',
    bindings: { doorState: bindDoorState(service), obstructed: bindFlag(service, OBSTRUCTION) },
  }));
}
