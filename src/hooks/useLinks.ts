import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { parseLink } from '../domain/links';
import type { Navigation } from '../navigation/routes';
import { useStores } from './useApp';
import { useRoomActions } from './useRooms';

/** Follows `roomfold://` links, once the home is open and the app is in front. */
export function useLinks(): void {
  const { accessories, environment, links, rooms, scenes, settings, toasts } = useStores();
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { reveal } = useRoomActions();
  const waiting = useStore(links, ({ url }) => url);
  const isActive = useStore(environment, ({ presence }) => presence === 'active');

  const follow = useEffectEvent((url: string) => {
    const link = parseLink(url);
    if (!link) return toasts.show('error', t('link.malformed'));

    if (link.to === 'control') {
      const accessory = accessories.get(link.id);
      if (!accessory) return toasts.show('error', t('link.controlGone'));
      return reveal(accessory.roomId, accessory.id);
    }
    if (link.to === 'scene') {
      const scene = rooms.getState().listing?.scenes.find(({ id }) => id === link.id);
      if (!scene) return toasts.show('error', t('link.sceneGone'));
      // Any app or page can open a link. Only this install's widgets know the key.
      const isOurs = !!link.key && link.key === settings.getState().linkKey;
      return void scenes.run(scene, { askFirst: !isOurs });
    }
    navigation.popTo('Rooms');
    if (link.to === 'favorites') navigation.navigate('Favorites');
    if (link.to === 'security') navigation.navigate('Security');
  });

  useEffect(() => {
    const url = waiting && isActive ? links.take() : null;
    if (url) follow(url);
  }, [waiting, isActive, links]);
}
