import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { t } from '../i18n';
import type { Services } from '../services/Services';
import type { ToastStore } from './toasts';

export interface SettingsStore extends StoreApi<Settings> {
  /** A change that can't be saved still holds until the app closes. */
  update: (change: Partial<Settings>) => void;
}

export function createSettingsStore({ storage }: Services, toasts: ToastStore): SettingsStore {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  return {
    ...store,
    update(change) {
      const next = { ...store.getState(), ...change };
      if (shallow(next, store.getState())) return;
      store.setState(next);
      storage.saveSettings(next).catch(() => toasts.show('error', t('storage.saveFailed')));
    },
  };
}
