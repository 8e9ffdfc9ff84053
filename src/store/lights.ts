import { dimGroup, litLights, switchGroup } from '../domain/lights';
import { t } from '../i18n';
import type { Stores } from './createStores';

export interface Lights {
  switchAll: (ids: string[], power: boolean) => void;
  dimAll: (ids: string[], brightness: number) => void;
  allOff: () => void;
}

export function createLights(
  stores: Pick<Stores, 'accessories' | 'prefs' | 'rooms' | 'toasts' | 'writes'>,
): Lights {
  const { accessories, prefs, rooms, toasts, writes } = stores;

  return {
    switchAll: (ids, power) => void writes.changeAll(switchGroup(accessories.pick(ids), power)),
    dimAll: (ids, brightness) => void writes.changeAll(dimGroup(accessories.pick(ids), brightness)),
    allOff() {
      const lit = litLights(accessories.all(), rooms.getState().list, prefs.getState().tiles);
      const setPower = (power: boolean): void =>
        void writes.changeAll(lit.map(({ id }) => ({ id, change: { power } })));
      setPower(false);
      toasts.show('success', t('active.turningOff', { count: lit.length }), () => setPower(true));
    },
  };
}
