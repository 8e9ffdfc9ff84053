import { createStore, type StoreApi } from 'zustand';
import type { Scene } from '../domain/home';
import { t } from '../i18n';
import { withDeadline } from '../services/home/deadline';
import { failureOf } from '../services/home/HomeGateway';
import type { Services } from '../services/Services';
import type { Stores } from './createStores';
import { isConnected } from './environment';

export interface SceneStore extends StoreApi<{ runningIds: string[] }> {
  /** A scene that lowers security asks first, whatever `askFirst` says. */
  run: (scene: Scene, options?: { askFirst: boolean }) => Promise<void>;
}

export function createSceneStore(
  { gateway, phone }: Services,
  stores: Pick<Stores, 'environment' | 'reads' | 'rooms' | 'toasts'>,
): SceneStore {
  const { environment, reads, rooms, toasts } = stores;
  const store = createStore<{ runningIds: string[] }>(() => ({ runningIds: [] }));

  function ask({ name, lowersSecurity }: Scene): Promise<boolean> {
    return phone.confirm({
      title: t('scene.askTitle', { name }),
      message: t(lowersSecurity ? 'scene.askSecurity' : 'scene.askLink'),
      confirmLabel: t('scene.run'),
    });
  }

  // HomeKit tells an app nothing of the changes that it caused itself.
  function refreshRooms({ roomIds }: Scene): void {
    const touched = roomIds.flatMap((id) => rooms.getState().byId.get(id)?.accessories ?? []);
    for (const { id } of touched) reads.refresh(id);
  }

  async function execute(scene: Scene): Promise<void> {
    const { id, name } = scene;
    if (!isConnected(environment.getState()))
      return toasts.show('error', t('scene.failed', { name }));
    try {
      await withDeadline(gateway.runScene(id).finally(() => refreshRooms(scene)));
      toasts.show('success', t('scene.done', { name }));
    } catch (error) {
      const isPartial = failureOf(error) === 'partial';
      toasts.show('error', t(isPartial ? 'scene.partial' : 'scene.failed', { name }));
    }
  }

  return {
    ...store,
    async run(scene, options) {
      if (store.getState().runningIds.includes(scene.id)) return;
      store.setState(({ runningIds }) => ({ runningIds: [...runningIds, scene.id] }));
      const mustAsk = scene.lowersSecurity || options?.askFirst;
      if (!mustAsk || (await ask(scene))) await execute(scene);
      store.setState(({ runningIds }) => ({
        runningIds: runningIds.filter((id) => id !== scene.id),
      }));
    },
  };
}
