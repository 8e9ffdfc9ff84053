import { useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
  const room = useSelectedRoom();
  const [editedRoomId, setEditedRoomId] = useState<string | null>(null);
  if (editedRoomId && editedRoomId !== room?.id) setEditedRoomId(null);
  if (!room) return null;
  const canEdit = !room.locked && room.accessories.length > 0;
  const isEditing = canEdit && editedRoomId === room.id;

  return (
    <View testID="controls-panel" style={styles.panel}>
      <RoomBackdrop room={room} />
      <BlurView intensity={70} tint={theme.scheme} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.veil }]} />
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
              onPress={() => setEditedRoomId(isEditing ? null : room.id)}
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
  titleRow: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  accent: { width: 6, height: 22, marginRight: 6, borderRadius: 3 },
  title: { flex: 1 },
});
