import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'onPressIn' | 'style'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** It can also be dragged, so a finger that has travelled is not a tap. */
  draggable?: boolean;
}

const TAP_SLOP = 12;

export function Touchable({ onPress, style, draggable, ...pressable }: TouchableProps): ReactNode {
  const start = useRef<{ pageX: number; pageY: number } | null>(null);

  function noteStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    start.current = { pageX, pageY };
  }

  function press(event: GestureResponderEvent): void {
    const from = start.current;
    start.current = null;
    const travelled =
      from &&
      Math.hypot(event.nativeEvent.pageX - from.pageX, event.nativeEvent.pageY - from.pageY);
    if (!travelled || travelled <= TAP_SLOP) onPress?.();
  }

  return (
    <Pressable
      role="button"
      onPressIn={draggable ? noteStart : undefined}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.88 },
});
