import type { MappedTile } from '../bindings';
import type { HapDevice } from '../nativeData';

export function mapCamera(device: HapDevice): MappedTile[] {
  if (!device.hasCamera) return [];
  return [{ id: `${device.id}.camera`, name: device.name, kind: 'camera', bindings: {} }];
}
