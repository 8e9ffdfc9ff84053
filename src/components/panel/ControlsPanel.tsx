import { useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useApp';
import { sidesOf, type Pane } from '../../hooks/useLayout';
import { useSelectedRoom } from '../../hooks/useRooms';
import { useTheme } from '../../hooks/useTheme';
import type { Navigation } from '../../navigation/routes';
import { size, space } from '../../theme/metrics';
import { toneOf } from '../../theme/tones';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { RoomBackdrop } from '../rooms/RoomBackdrop';
import { RoomControls } from './RoomControls';
import { TileEditor } from './TileEditor';

interface Props {
  pane: Pane;
  /** Lets each layout put the title row under a handle, or under the status bar. */
  frameTitle: (title: ReactElement) => ReactNode;
}

/** The selected room's controls, over a blur of its photo or colour. */
export function ControlsPanel({ pane, frameTitle }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const theme = useTheme();
  const { rooms } = useStores();
  const room = useSelectedRoom();
  const spotlight = useStore(rooms, (state) => state.spotlight);
  const [editedRoomId, setEditedRoomId] = useState<string | null>(null);
  // Editing ends when the user goes to another room, or is led to a tile in this one.
  if (editedRoomId && (editedRoomId !== room?.id || spotlight)) setEditedRoomId(null);
  if (!room) return null;
  const canEdit = !room.locked && room.accessories.length > 0;
  const isEditing = canEdit && editedRoomId === room.id;

  return (
    <View testID="controls-panel" style={styles.panel}>
      <View style={styles.backdrop}>
        <RoomBackdrop room={room} />
        <BlurView intensity={60} tint={theme.scheme} style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[theme.veil, theme.page]}
          locations={[0, 0.95]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {frameTitle(
        <View style={[styles.titleRow, sidesOf(pane)]}>
          <View
            style={[styles.accent, { backgroundColor: toneOf(room.accentColor, theme).solid }]}
          />
          <AppText role="heading" variant="title" inBar numberOfLines={1} style={styles.title}>
            {room.name}
          </AppText>
          {!room.locked && (
            <IconButton
              icon="color-palette-outline"
              label={t('roomSettings.open')}
              onPress={() => navigation.navigate('RoomSettings', { roomId: room.id })}
            />
          )}
          {canEdit && (
            <Chip
              label={t(isEditing ? 'common.done' : 'common.edit')}
              chosen={isEditing}
              onPress={() => {
                rooms.endSpotlight();
                setEditedRoomId(isEditing ? null : room.id);
              }}
            />
          )}
        </View>,
      )}
      {isEditing ? (
        <TileEditor room={room} pane={pane} />
      ) : (
        <RoomControls key={room.id} room={room} pane={pane} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 220 },
  titleRow: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  accent: { width: 6, height: 22, marginRight: 6, borderRadius: 3 },
  title: { flex: 1 },
});
