import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReorderList } from '../../components/common/ReorderList';
import { Screen } from '../../components/common/Screen';
import { roomRow } from '../../components/rooms/roomRow';
import { useStores } from '../../hooks/useApp';
import { useWindowPane } from '../../hooks/useLayout';
import { useRooms } from '../../hooks/useRooms';

export function RoomOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const { roomEdits } = useStores();
  const pane = useWindowPane();
  const items = useRooms().map((room) => ({ id: room.id, ...roomRow(room) }));

  return (
    <Screen title={t('settings.roomOrder')}>
      <ReorderList items={items} pane={pane} onReorder={roomEdits.reorderRooms} />
    </Screen>
  );
}
