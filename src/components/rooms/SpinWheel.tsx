import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { ShownRoom } from '../../domain/rooms';
import { useStores } from '../../hooks/useApp';
import { useRoomDial } from '../../hooks/useRoomDial';
import { useRoomActions } from '../../hooks/useRooms';
import { useTheme } from '../../hooks/useTheme';
import { radius, size } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import type { NavigatorArea } from './NavigatorArea';
import { RoomCard } from './RoomCard';
import { useRoomButton } from './useRoomButton';

/** Points along the rim from one room to the next. */
const PITCH = 76;
const RIM_WIDTH = 56;
const LABEL_HEIGHT = 20;
/** The height under the card that the wheel takes. */
const WHEEL_HEIGHT = 104;

interface StopProps {
  room: ShownRoom;
  position: SharedValue<number>;
  wheelRadius: number;
}

function WheelStop({ room, position, wheelRadius }: StopProps): ReactNode {
  const { isSelected, icon, tone, touchable } = useRoomButton(room);
  const showName = useStore(useStores().settings, ({ showRoomNames }) => showRoomNames);
  const place = room.position;

  const onRim = useAnimatedStyle(() => {
    const offset = place - position.get();
    const sine = (offset * PITCH) / wheelRadius;
    return {
      transform: [
        { translateX: offset * PITCH },
        { translateY: -wheelRadius * (1 - Math.sqrt(Math.max(0, 1 - sine * sine))) },
        { scale: interpolate(Math.abs(offset), [0, 1], [1.08, 0.92], 'clamp') },
      ],
    };
  });

  return (
    <Animated.View style={[styles.stop, onRim]}>
      <Touchable draggable {...touchable} testID="wheel-stop" style={styles.button}>
        <View style={[styles.disc, { backgroundColor: room.locked ? tone.pastel : tone.solid }]}>
          <Icon name={icon} size={20} color={room.locked ? tone.ink : tone.onSolid} />
        </View>
        {showName && (
          <AppText
            variant="small"
            inBar
            quiet={!isSelected}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.75}
            style={styles.name}
          >
            {room.name}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}

export function SpinWheel({ selected, width, height }: NavigatorArea): ReactNode {
  const { reveal } = useRoomActions();
  const theme = useTheme();
  const { position, pan, nearby } = useRoomDial({ selected, pitch: PITCH, coast: 8, reach: 7 });
  const wheelRadius = width * 1.25;
  const outer = wheelRadius + RIM_WIDTH / 2;

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.wheel}>
        <View
          style={[
            styles.rim,
            { width: 2 * outer, height: outer },
            { borderBottomLeftRadius: outer, borderBottomRightRadius: outer },
            { borderColor: theme.card },
          ]}
        />
        <View style={[styles.notch, { borderColor: theme.chosen }]} />
        <RoomCard
          room={selected}
          width={width * 0.8}
          height={height - WHEEL_HEIGHT}
          onPress={() => reveal(selected.id)}
        />
        {nearby.map((room) => (
          <WheelStop key={room.id} room={room} position={position} wheelRadius={wheelRadius} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, alignItems: 'center' },
  rim: { position: 'absolute', bottom: LABEL_HEIGHT, borderWidth: RIM_WIDTH, borderTopWidth: 0 },
  notch: {
    position: 'absolute',
    bottom: LABEL_HEIGHT,
    width: RIM_WIDTH,
    height: RIM_WIDTH,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  stop: {
    position: 'absolute',
    bottom: 0,
    width: PITCH,
    height: RIM_WIDTH + LABEL_HEIGHT,
    transformOrigin: `50% ${RIM_WIDTH / 2}px`,
  },
  button: { flex: 1, alignItems: 'center' },
  disc: {
    width: size.touch,
    height: size.touch,
    marginVertical: (RIM_WIDTH - size.touch) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  name: { marginTop: 3 },
});
