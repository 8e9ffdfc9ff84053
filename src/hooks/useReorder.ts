import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { moveTo } from '../domain/collections';
import { clamp } from '../domain/range';
import { useServices } from './useApp';

interface Options {
  ids: string[];
  rowHeight: number;
  /** The height in which rows can be seen. */
  viewport: number;
  onReorder: (ids: string[]) => void;
}

export interface Reorder {
  scroller: AnimatedRef<Animated.ScrollView>;
  onScroll: ScrollHandlerProcessed;
  firstVisible: number;
  heldId: string | null;
  /** The order as it stands under the finger. */
  order: SharedValue<string[]>;
  /** The held row, and its top from the top of the content. */
  held: SharedValue<{ id: string; top: number } | null>;
  panFor: (id: string) => PanGesture;
}

const SCROLL_PER_FRAME = 10;

/** Drags a row through a list of equal rows on the UI thread, scrolling at the edges. */
export function useReorder({ ids, rowHeight, viewport, onReorder }: Options): Reorder {
  const { haptic } = useServices().phone;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const order = useSharedValue(ids);
  const held = useSharedValue<{ id: string; top: number } | null>(null);
  const scrolled = useSharedValue(0);
  const grabbedAt = useSharedValue(0);
  const travel = useSharedValue(0);
  const [firstVisible, setFirstVisible] = useState(0);
  const [heldId, setHeldId] = useState<string | null>(null);
  const contentHeight = ids.length * rowHeight;

  useEffect(() => {
    order.set(ids);
  }, [ids, order]);

  function follow(id: string): void {
    'worklet';
    const top = clamp(
      scrolled.get() + grabbedAt.get() + travel.get(),
      0,
      contentHeight - rowHeight,
    );
    const slot = Math.round(top / rowHeight);
    held.set({ id, top });
    if (order.get()[slot] === id) return;
    order.set(moveTo(order.get(), id, slot));
    scheduleOnRN(haptic, 'tick');
  }

  function noteScroll(offset: number): void {
    'worklet';
    const row = Math.floor(offset / rowHeight);
    if (row !== Math.floor(scrolled.get() / rowHeight)) scheduleOnRN(setFirstVisible, row);
    scrolled.set(offset);
  }

  const onScroll = useAnimatedScrollHandler((event) => noteScroll(event.contentOffset.y));

  const edgeScroll = useFrameCallback(() => {
    const id = held.get()?.id;
    const top = grabbedAt.get() + travel.get();
    const isAtTop = travel.get() < 0 && top < rowHeight / 2;
    const isAtBottom = travel.get() > 0 && top > viewport - rowHeight * 1.5;
    if (!id || !(isAtTop || isAtBottom)) return;
    const step = isAtTop ? -SCROLL_PER_FRAME : SCROLL_PER_FRAME;
    noteScroll(clamp(scrolled.get() + step, 0, Math.max(0, contentHeight - viewport)));
    scrollTo(scroller, 0, scrolled.get(), false);
    follow(id);
  }, false);

  useEffect(() => {
    edgeScroll.setActive(heldId !== null);
  }, [edgeScroll, heldId]);

  function panFor(id: string): PanGesture {
    return Gesture.Pan()
      .withTestId(`reorder ${id}`)
      .minDistance(2)
      .onStart(() => {
        'worklet';
        grabbedAt.set(order.get().indexOf(id) * rowHeight - scrolled.get());
        travel.set(0);
        scheduleOnRN(setHeldId, id);
      })
      .onUpdate(({ translationY }) => {
        'worklet';
        travel.set(translationY);
        follow(id);
      })
      .onEnd(() => {
        'worklet';
        held.set(null);
        scheduleOnRN(setHeldId, null);
        scheduleOnRN(onReorder, order.get());
      });
  }

  return { scroller, onScroll, firstVisible, heldId, order, held, panFor };
}
