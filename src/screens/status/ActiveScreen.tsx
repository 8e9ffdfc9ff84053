import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { EmptyList } from '../../components/common/EmptyList';
import { Screen } from '../../components/common/Screen';
import { TileGrid } from '../../components/tiles/TileGrid';
import { isActive } from '../../domain/accessory';
import { groupBy } from '../../domain/collections';
import { FREE_ROOMS } from '../../domain/freeLimit';
import { litLights } from '../../domain/lights';
import { useAccessoriesBy } from '../../hooks/useAccessories';
import { useStores } from '../../hooks/useApp';
import { useIsConnected } from '../../hooks/useEnvironment';
import { sidesOf, useWindowPane } from '../../hooks/useLayout';
import { useRooms } from '../../hooks/useRooms';
import { brand } from '../../theme/colors';
import { space } from '../../theme/metrics';

export function ActiveScreen(): ReactNode {
  const { t } = useTranslation();
  const { lights, prefs } = useStores();
  const pane = useWindowPane();
  const rooms = useRooms();
  const tiles = useStore(prefs, (home) => home.tiles);
  const active = useAccessoriesBy(isActive).filter(isActive);
  const canTurnOff = useIsConnected() && litLights(active, rooms, tiles).length > 0;

  const byRoom = groupBy(active, ({ roomId }) => roomId);
  const sections = rooms.map(({ id, name }) => ({ title: name, items: byRoom.get(id) ?? [] }));

  const allOff = (
    <View style={[styles.allOff, sidesOf(pane)]}>
      <ActionButton icon="moon" label={t('active.allOff')} onPress={lights.allOff} />
      {rooms.some((room) => room.locked) && (
        <AppText variant="detail" quiet style={styles.note}>
          {t('active.freeRoomsOnly', { rooms: FREE_ROOMS })}
        </AppText>
      )}
    </View>
  );

  return (
    <Screen title={t('active.title')}>
      {active.length > 0 ? (
        <TileGrid sections={sections} pane={pane} header={canTurnOff ? allOff : undefined} />
      ) : (
        <EmptyList icon="moon-outline" color={brand.amber} title={t('active.empty')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  allOff: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
  note: { textAlign: 'center' },
});
