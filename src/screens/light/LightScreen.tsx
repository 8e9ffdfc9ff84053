import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { Page } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { useAccessory, useIsPinned } from '../../hooks/useAccessories';
import { useStores } from '../../hooks/useApp';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import { useRoom } from '../../hooks/useRooms';
import type { ScreenProps } from '../../navigation/routes';
import { LightControls } from './LightControls';

export function LightScreen({ route }: ScreenProps<'Light'>): ReactNode {
  const { t } = useTranslation();
  const { favorites } = useStores();
  const light = useAccessory(route.params.accessoryId);
  const isPinned = useIsPinned(route.params.accessoryId);
  const room = useRoom(light?.roomId);
  useCloseWhen(!room || room.locked);
  if (!light || !room) return null;

  const pin = (
    <Chip
      icon={isPinned ? 'star' : 'star-outline'}
      label={t(isPinned ? 'favorites.unpin' : 'favorites.pin')}
      onPress={() => void favorites.toggle(light)}
    />
  );

  return (
    <Screen sheet title={light.name} actions={pin}>
      <Page>
        <LightControls accessory={light} roomName={room.name} />
      </Page>
    </Screen>
  );
}
