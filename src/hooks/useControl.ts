import { valueOf, type Change, type LiveAccessory } from '../domain/accessory';
import { useServices, useStores } from './useApp';

interface Control {
  set: (change: Change) => void;
  togglePower: () => void;
}

/** One-tap changes to an accessory, each with a haptic. */
export function useControl(accessory: LiveAccessory): Control {
  const { phone } = useServices();
  const { writes } = useStores();

  function set(change: Change): void {
    phone.haptic('tap');
    void writes.change(accessory.id, change);
  }

  return { set, togglePower: () => set({ power: !valueOf(accessory, 'power') }) };
}
