import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownRoom } from '../../domain/rooms';
import { useRooms } from '../../hooks/useRooms';
import { radius, size, space } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import type { NavigatorArea } from './NavigatorArea';
import { RoomPager } from './RoomPager';
import { RoomStrip } from './RoomStrip';
import { useRoomButton } from './useRoomButton';

const RAIL_WIDTH = 64;

function SideButton({ room, height }: { room: ShownRoom; height: number }): ReactNode {
  const { isSelected, icon, tone, touchable } = useRoomButton(room);
  const resting = room.locked ? tone.pastel : tone.tint;
  return (
    <Touchable {...touchable} style={[styles.button, { height }]}>
      <View
        style={[
          styles.face,
          !isSelected && styles.resting,
          { backgroundColor: isSelected ? tone.solid : resting },
        ]}
      >
        <Icon
          name={icon}
          size={room.locked ? 16 : 20}
          color={isSelected ? tone.onSolid : tone.ink}
        />
      </View>
    </Touchable>
  );
}

export function SideButtons({ selected, width, height }: NavigatorArea): ReactNode {
  const count = useRooms().length;
  const fitting = height / size.touch;
  // When the rooms don't all fit, half a button shows that the rail scrolls.
  const buttonHeight = height / (count <= fitting ? count : Math.round(fitting) - 0.5);

  return (
    <View style={styles.row}>
      <RoomPager
        vertical
        selected={selected}
        width={width - RAIL_WIDTH - space.sm}
        height={height}
        pitch={height + space.xl}
      />
      <View style={styles.rail}>
        <RoomStrip
          testID="room-rail"
          renderItem={({ item }) => <SideButton room={item} height={buttonHeight} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: space.sm },
  rail: { width: RAIL_WIDTH },
  button: { paddingVertical: 2 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.well },
  resting: { marginLeft: space.gap },
});
