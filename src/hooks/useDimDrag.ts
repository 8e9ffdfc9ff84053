import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Change } from '../domain/accessory';
import { clamp } from '../domain/range';
import { useServices } from './useApp';
import type { Draft } from './useDraft';

interface Options {
  id: string;
  level: number;
  width: number;
  enabled: boolean;
  draft: Draft<Change>;
}

/** A sideways drag across a tile, which moves the brightness on from where it is. */
export function useDimDrag({ id, level, width, enabled, draft }: Options): {
  fill: SharedValue<number>;
  pan: PanGesture;
} {
  const { phone } = useServices();
  const fill = useSharedValue(level);
  const origin = useSharedValue(level);
  const isHeld = draft.value !== null;

  useEffect(() => {
    if (!isHeld) fill.set(withTiming(level, { duration: 180 }));
  }, [fill, isHeld, level]);

  function drag(brightness: number): void {
    draft.drag({ brightness });
  }

  function release(): void {
    phone.haptic('tap');
    draft.release();
  }

  const pan = Gesture.Pan()
    .withTestId(`dim ${id}`)
    .enabled(enabled)
    .activeOffsetX([-12, 12])
    .failOffsetY([-10, 10])
    .onStart(() => {
      'worklet';
      origin.set(fill.get());
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      const next = clamp(Math.round(origin.get() + (translationX / width) * 100), 0, 100);
      if (next !== fill.get()) scheduleOnRN(drag, next);
      fill.set(next);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(release);
    });

  return { fill, pan };
}
