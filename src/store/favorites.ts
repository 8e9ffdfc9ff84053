import { inOrder } from '../domain/order';
import type { Favorite } from '../domain/prefs';
import { t } from '../i18n';
import type { Services } from '../services/Services';
import type { Stores } from './createStores';

/** An accessory, or with no room a scene. */
interface Pinnable {
  id: string;
  name: string;
  roomId?: string;
}

export interface Favorites {
  toggle: (target: Pinnable) => Promise<void>;
  reorder: (targetIds: string[]) => void;
}

export function createFavorites(
  { phone }: Services,
  { prefs, rooms, toasts }: Pick<Stores, 'prefs' | 'rooms' | 'toasts'>,
): Favorites {
  function without({ targetId }: Favorite): Favorite[] {
    return prefs.getState().favorites.filter((favorite) => favorite.targetId !== targetId);
  }

  function remove(favorite: Favorite): Promise<boolean> {
    return prefs.update({ favorites: without(favorite) });
  }

  function insert(favorite: Favorite, index: number): Promise<boolean> {
    const others = without(favorite);
    return prefs.update({
      favorites: [...others.slice(0, index), favorite, ...others.slice(index)],
    });
  }

  function newFavorite({ id, name, roomId }: Pinnable): Favorite {
    return {
      id: phone.uuid(),
      targetType: roomId ? 'accessory' : 'scene',
      targetId: id,
      name,
      roomId: roomId ?? null,
      roomName: (roomId && rooms.getState().byId.get(roomId)?.name) ?? null,
      createdAt: new Date().toISOString(),
    };
  }

  return {
    async toggle(target) {
      const { name } = target;
      const { favorites } = prefs.getState();
      const pinned = favorites.find(({ targetId }) => targetId === target.id);
      if (pinned) {
        const undo = (): void => void insert(pinned, favorites.indexOf(pinned));
        if (await remove(pinned)) toasts.show('success', t('favorites.unpinned', { name }), undo);
      } else {
        const added = newFavorite(target);
        const undo = (): void => void remove(added);
        if (await insert(added, favorites.length)) {
          toasts.show('success', t('favorites.pinned', { name }), undo);
        }
      }
    },
    reorder(targetIds) {
      const favorites = inOrder(prefs.getState().favorites, targetIds, (row) => row.targetId);
      void prefs.update({ favorites });
    },
  };
}
