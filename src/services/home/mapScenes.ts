import type { Scene } from '../../domain/home';
import { TARGET_POSITION } from './hap';
import { MOTORISED_DOOR } from './kinds/door';
import type { HapScene } from './nativeData';

const LOCK_TARGET = '1E';
const GARAGE_TARGET = '32';
const ALARM_TARGET = '67';

/** Anything but a value known to be safe counts. */
function lowersSecurity(action: HapScene['actions'][number]): boolean {
  const { type, serviceType, value } = action;
  if (type === LOCK_TARGET || type === GARAGE_TARGET) return value !== 1;
  if (type === ALARM_TARGET) return value !== 0 && value !== 1 && value !== 2;
  return serviceType === MOTORISED_DOOR && type === TARGET_POSITION.id && value !== 0;
}

export function mapScenes(scenes: HapScene[], homeId: string): Scene[] {
  return scenes
    .filter(({ ownedByTrigger, actions }) => !ownedByTrigger && actions.length > 0)
    .map(({ id, name, actions }) => ({
      id,
      homeId,
      name,
      roomIds: [...new Set(actions.flatMap((action) => action.roomId ?? []))],
      lowersSecurity: actions.some(lowersSecurity),
    }));
}
