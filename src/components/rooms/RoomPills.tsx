import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownRoom } from '../../domain/rooms';
import { useWindowPane } from '../../hooks/useLayout';
import { size, space } from '../../theme/metrics';
import { Chip } from '../common/Chip';
import { RoomStrip } from './RoomStrip';
import { useRoomButton } from './useRoomButton';

const PILLS_HEIGHT = size.touch + space.sm;

function RoomPill({ room }: { room: ShownRoom }): ReactNode {
  const { isSelected, icon, tone, touchable } = useRoomButton(room);
  return (
    <Chip
      {...touchable}
      label={room.name}
      icon={icon}
      tone={tone}
      chosen={isSelected}
      dimmed={room.locked}
      style={styles.pill}
    />
  );
}

/** The compact room navigator, which is in reach whatever the panel does. */
export function RoomPills(): ReactNode {
  const { gutter } = useWindowPane();
  return (
    <View style={styles.row}>
      <RoomStrip
        horizontal
        testID="room-pills"
        renderItem={({ item }) => <RoomPill room={item} />}
        contentContainerStyle={{ paddingHorizontal: gutter }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: PILLS_HEIGHT },
  pill: { height: PILLS_HEIGHT, marginRight: space.sm },
});
