import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyList } from '../../components/common/EmptyList';
import { Screen } from '../../components/common/Screen';
import { TileGrid } from '../../components/tiles/TileGrid';
import { useWindowPane } from '../../hooks/useLayout';
import { useRooms } from '../../hooks/useRooms';
import { kindColor } from '../../theme/colors';

export function CamerasScreen(): ReactNode {
  const { t } = useTranslation();
  const pane = useWindowPane();
  const items = useRooms().flatMap((room) =>
    room.accessories.filter(({ kind }) => kind === 'camera'),
  );

  return (
    <Screen title={t('camera.title')}>
      {items.length > 0 ? (
        <TileGrid showRooms sections={[{ items }]} pane={pane} />
      ) : (
        <EmptyList icon="videocam-outline" color={kindColor('camera')} title={t('camera.empty')} />
      )}
    </Screen>
  );
}
