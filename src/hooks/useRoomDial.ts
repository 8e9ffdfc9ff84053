import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../domain/range';
import type { ShownRoom } from '../domain/rooms';
import { useServices, useStores } from './useApp';
import { useRooms } from './useRooms';

interface Options {
  selected: ShownRoom;
  vertical?: boolean;
  /** Points of drag from one room to the next. */
  pitch: number;
  /** The most rooms that a fling adds. */
  coast: number;
  /** Rooms to keep mounted on each side. */
  reach: number;
}

interface RoomDial {
  /** In rooms, with a fraction between two. */
  position: SharedValue<number>;
  pan: PanGesture;
  nearby: ShownRoom[];
}

const SETTLE_MS = 220;
const MS_PER_ROOM = 70;
const FLING_SECONDS = 0.25;
const OVERSHOOT = 0.2;
const easing = Easing.out(Easing.cubic);

/**
 * The movement that all three navigators share. It runs on the UI thread, and selects a room only
 * once it has settled. Under Reduce Motion, Reanimated ends each timing at once.
 */
export function useRoomDial({ selected, vertical, pitch, coast, reach }: Options): RoomDial {
  const { phone } = useServices();
  const { rooms } = useStores();
  const list = useRooms();
  const last = list.length - 1;
  const home = selected.position;
  const position = useSharedValue(home);
  const origin = useSharedValue(home);
  const [nearest, setNearest] = useState(home);

  useEffect(() => {
    // A far room slides in from next door, since those between are not mounted.
    position.set(clamp(position.get(), home - 1, home + 1));
    position.set(withTiming(home, { duration: SETTLE_MS, easing }));
  }, [home, position]);

  function pass(index: number): void {
    phone.haptic('tick');
    setNearest(index);
  }

  function settle(index: number): void {
    const room = rooms.getState().list[index];
    if (room) rooms.select(room.id);
  }

  useAnimatedReaction(
    () => Math.round(position.get()),
    (index, before) => {
      if (before !== null && index !== before) scheduleOnRN(pass, index);
    },
  );

  const pan = Gesture.Pan()
    .withTestId('room-dial')
    .onStart(() => {
      'worklet';
      cancelAnimation(position);
      origin.set(position.get());
    })
    .onUpdate((event) => {
      'worklet';
      const travel = (vertical ? event.translationY : event.translationX) / pitch;
      position.set(clamp(origin.get() - travel, -OVERSHOOT, last + OVERSHOOT));
    })
    .onEnd((event) => {
      'worklet';
      const fling = ((vertical ? event.velocityY : event.velocityX) * FLING_SECONDS) / pitch;
      const goal = clamp(Math.round(position.get() - clamp(fling, -coast, coast)), 0, last);
      const duration = SETTLE_MS + Math.floor(Math.abs(goal - position.get())) * MS_PER_ROOM;
      position.set(
        withTiming(goal, { duration, easing }, (finished) => {
          if (finished) scheduleOnRN(settle, goal);
        }),
      );
    });

  return {
    position,
    pan: vertical ? pan.activeOffsetY([-8, 8]) : pan.activeOffsetX([-8, 8]),
    nearby: list.filter(
      (room) => Math.abs(room.position - nearest) <= reach || Math.abs(room.position - home) <= 1,
    ),
  };
}
