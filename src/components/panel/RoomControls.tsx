import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { scenesForRoom } from '../../domain/home';
import type { ShownRoom } from '../../domain/rooms';
import { useStores } from '../../hooks/useApp';
import { sidesOf, type Pane } from '../../hooks/useLayout';
import { useRoomActions, useRoomTiles } from '../../hooks/useRooms';
import { space } from '../../theme/metrics';
import { ChipRow } from '../common/ChipRow';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { SceneChip } from '../tiles/Scenes';
import { TileGrid } from '../tiles/TileGrid';
import { RoomLights } from './RoomLights';

interface Props {
  room: ShownRoom;
  pane: Pane;
}

/** A room's scenes, its room lights and its tiles. */
export function RoomControls({ room, pane }: Props): ReactNode {
  const { t } = useTranslation();
  const { rooms } = useStores();
  const { choose } = useRoomActions();
  const scenes = useStore(rooms, ({ listing }) => listing?.scenes) ?? [];
  const spotlight = useStore(rooms, (state) => state.spotlight);
  const { ordered, hiddenIds } = useRoomTiles(room);

  // Search and links can lead to a hidden control, which then shows for the visit.
  const items = ordered.filter(
    ({ id }) => !hiddenIds.includes(id) || id === spotlight?.accessoryId,
  );
  const lights = ordered.filter(({ id, kind }) => kind === 'light' && !hiddenIds.includes(id));

  const header = (
    <View style={styles.header}>
      <ChipRow>
        {scenesForRoom(scenes, room.id).map((scene) => (
          <SceneChip key={scene.id} scene={scene} />
        ))}
      </ChipRow>
      {room.locked && (
        <View style={[styles.card, sidesOf(pane)]}>
          <Notice
            icon="lock-closed"
            text={t('pro.roomLocked')}
            action={{ label: t('pro.upgrade'), onPress: () => choose(room.id) }}
          />
        </View>
      )}
      {!room.locked && lights.length > 1 && (
        <View style={[styles.card, sidesOf(pane)]}>
          <RoomLights lights={lights} />
        </View>
      )}
      {items.length === 0 && (
        <EmptyState
          icon={ordered.length > 0 ? 'eye-off-outline' : 'cube-outline'}
          color={room.accentColor}
          title={t(ordered.length > 0 ? 'panel.allHidden' : 'panel.empty')}
        />
      )}
    </View>
  );

  return <TileGrid sections={[{ items }]} pane={pane} spotlight={spotlight} header={header} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  card: { paddingTop: space.sm, paddingBottom: space.xs },
});
