import { createStore, type StoreApi } from 'zustand';
import type { Scene } from '../domain/home';
import { t } from '../i18n';
import { withDeadline } from '../services/home/deadline';
import { failureOf, HomeError } from '../services/home/HomeGateway';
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

  async function execute({ id, homeId, name }: Scene, askFirst: boolean): Promise<void> {
    try {
      // Listed afresh, in case it was made to unlock something while the app was away.
      const scene = (await withDeadline(gateway.listScenes(homeId))).find((one) => one.id === id);
      if (!scene) return toasts.show('error', t('link.sceneGone'));
      if ((askFirst || scene.lowersSecurity) && !(await ask(scene))) return;
      if (!isConnected(environment.getState())) throw new HomeError('noAnswer');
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
      await execute(scene, options?.askFirst ?? false);
      store.setState(({ runningIds }) => ({
        runningIds: runningIds.filter((id) => id !== scene.id),
      }));
    },
  };
}
