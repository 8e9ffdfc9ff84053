import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { clamp } from '../domain/range';
import { useServices, useStores } from './useApp';

interface PanelDrag {
  expanded: boolean;
  /** From 0, retracted, to 1, expanded. */
  openness: SharedValue<number>;
  pan: PanGesture;
  toggle: () => void;
}

const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const FLING_SECONDS = 0.2;

export function usePanelDrag(travel: number): PanelDrag {
  const { phone } = useServices();
  const { settings } = useStores();
  const expanded = useStore(settings, ({ panelExpanded }) => panelExpanded);
  const openness = useSharedValue(Number(expanded));
  const origin = useSharedValue(0);

  useEffect(() => {
    openness.set(withTiming(Number(expanded), SLIDE));
  }, [expanded, openness]);

  function setExpanded(panelExpanded: boolean): void {
    phone.haptic('tap');
    settings.update({ panelExpanded });
  }

  const pan = Gesture.Pan()
    .withTestId('panel')
    .activeOffsetY([-6, 6])
    .onStart(() => {
      'worklet';
      origin.set(openness.get());
    })
    .onUpdate(({ translationY }) => {
      'worklet';
      openness.set(clamp(origin.get() - translationY / travel, 0, 1));
    })
    .onEnd(({ velocityY }) => {
      'worklet';
      const opens = openness.get() - (velocityY * FLING_SECONDS) / travel > 0.5;
      openness.set(withTiming(Number(opens), SLIDE));
      scheduleOnRN(setExpanded, opens);
    });

  return { expanded, openness, pan, toggle: () => setExpanded(!expanded) };
}
