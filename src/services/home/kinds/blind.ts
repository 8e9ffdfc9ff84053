import type { ValueTypes } from '../../../domain/accessory';
import { bindEnum, bindNumber, servicesOf, type Binding, type MappedTile } from '../bindings';
import { CURRENT_POSITION, hapInt, POSITION_STATE, TARGET_POSITION } from '../hap';
import type { HapDevice, HapService } from '../nativeData';

const WINDOW_COVERING = '8C';
const WINDOW = '8B';

const HORIZONTAL_TILT = hapInt('7B', -90, 90);
const VERTICAL_TILT = hapInt('7D', -90, 90);

export function bindMovement(service: HapService): Binding<ValueTypes['movement']> | undefined {
  return bindEnum(service, POSITION_STATE, ['closing', 'opening', 'stopped']);
}

export function mapBlinds(device: HapDevice): MappedTile[] {
  return servicesOf(device, WINDOW_COVERING, WINDOW).map((service) => ({
    id: service.id,
    name: service.name,
    kind: 'blind',
    bindings: {
      position: bindNumber(service, CURRENT_POSITION),
      targetPosition: bindNumber(service, TARGET_POSITION),
      movement: bindMovement(service),
      tilt: bindNumber(service, HORIZONTAL_TILT) ?? bindNumber(service, VERTICAL_TILT),
    },
  }));
}
