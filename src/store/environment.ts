import type { Unsubscribe } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand';
import type { TemperatureUnit } from '../domain/temperature';
import type { Access } from '../services/home/HomeGateway';
import type { Presence } from '../services/phone/Phone';
import type { Services } from '../services/Services';
import { stopAll } from './timing';

interface Environment {
  online: boolean;
  /** Null until HomeKit has been asked. */
  access: Access | null;
  presence: Presence;
  unit: TemperatureUnit;
}

export interface EnvironmentStore extends StoreApi<Environment> {
  start: () => Unsubscribe;
  /** Asks HomeKit. A call that was denied is only a reason to ask, since its answer may be old. */
  checkAccess: () => Promise<void>;
}

export function isConnected({ online, access }: Environment): boolean {
  return online && access === 'granted';
}

/** HomeKit reports changes only to an app that is connected and on screen. */
export function isWatching(environment: Environment): boolean {
  return isConnected(environment) && environment.presence !== 'background';
}

export function createEnvironmentStore({ phone, gateway }: Services): EnvironmentStore {
  const store = createStore<Environment>(() => ({
    online: true,
    access: null,
    presence: 'active',
    unit: phone.temperatureUnit(),
  }));

  let accessChanges = 0;

  function setPresence(presence: Presence): void {
    store.setState({ presence, unit: phone.temperatureUnit() });
  }

  return {
    ...store,
    async checkAccess() {
      const changesBefore = accessChanges;
      const access = await gateway.requestAccess();
      if (accessChanges === changesBefore) store.setState({ access });
    },
    start() {
      setPresence(phone.presence());
      return stopAll([
        phone.onPresenceChange(setPresence),
        phone.onOnlineChange((online) => store.setState({ online })),
        gateway.onAccessChange((access) => {
          accessChanges++;
          store.setState({ access });
        }),
      ]);
    },
  };
}
