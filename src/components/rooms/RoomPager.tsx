import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { clamp } from '../../domain/range';
import type { ShownRoom } from '../../domain/rooms';
import { useRoomDial } from '../../hooks/useRoomDial';
import { useRoomActions } from '../../hooks/useRooms';
import { PARALLAX, RoomCard } from './RoomCard';

interface Geometry {
  width: number;
  height: number;
  /** From one card's centre to the next. */
  pitch: number;
  vertical?: boolean;
}

interface PageProps extends Geometry {
  room: ShownRoom;
  position: SharedValue<number>;
}

export const NEIGHBOUR_SCALE = 0.9;

function RoomPage({ room, position, width, height, pitch, vertical }: PageProps): ReactNode {
  const { reveal } = useRoomActions();
  const parallax = useReducedMotion() || vertical ? 0 : PARALLAX;
  const place = room.position;

  const slide = useAnimatedStyle(() => {
    const offset = place - position.get();
    const scale = 1 - Math.min(Math.abs(offset), 1) * (1 - NEIGHBOUR_SCALE);
    const shift = vertical ? { translateY: offset * pitch } : { translateX: offset * pitch };
    return { transform: [shift, { scale }] };
  });
  const drift = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(position.get() - place, -1, 1) * parallax }],
  }));

  return (
    <Animated.View style={[styles.page, slide]}>
      <RoomCard
        room={room}
        width={width}
        height={height}
        drift={drift}
        onPress={() => reveal(room.id)}
      />
    </Animated.View>
  );
}

/** Room cards that page under the finger, one at a time. The sizes are a card's. */
export function RoomPager({
  selected,
  ...geometry
}: Geometry & { selected: ShownRoom }): ReactNode {
  const { pitch, vertical } = geometry;
  const { position, pan, nearby } = useRoomDial({
    selected,
    pitch,
    vertical,
    coast: 0.5,
    reach: 2,
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.pager}>
        {nearby.map((room) => (
          <RoomPage key={room.id} room={room} position={position} {...geometry} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: { position: 'absolute' },
});
