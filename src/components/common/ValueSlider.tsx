import Slider from '@react-native-community/slider';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nudge, type Range } from '../../domain/range';
import { useServices } from '../../hooks/useApp';
import type { Draft } from '../../hooks/useDraft';
import { useIsConnected } from '../../hooks/useEnvironment';
import { useTheme } from '../../hooks/useTheme';
import { GREYED_COLOR } from '../../theme/colors';
import { radius, size } from '../../theme/metrics';
import { adjustable } from './voiceActions';

export interface ValueSliderProps {
  label: string;
  /** The value in words, for VoiceOver. */
  text: string;
  value: number | null;
  range: Range;
  draft: Draft<number>;
  /** One colour fills the track up to the thumb. Several paint the whole of it. */
  track: string | readonly [string, string, ...string[]];
}

export function ValueSlider({
  label,
  text,
  value,
  range,
  draft,
  track,
}: ValueSliderProps): ReactNode {
  const { phone } = useServices();
  const theme = useTheme();
  const isConnected = useIsConnected();
  // Set only while a finger is down, so that a value from the device is never sent back to it.
  const slide = useRef<{ sent?: number } | null>(null);
  const shown = draft.value ?? value ?? range.min;
  const isPlain = typeof track === 'string';
  const accent = isPlain ? track : theme.chosen;
  const color = isConnected && value !== null ? accent : GREYED_COLOR;

  function move(next: number): void {
    if (!slide.current || slide.current.sent === next) return;
    slide.current = { sent: next };
    draft.drag(next);
  }

  function release(next: number): void {
    move(next);
    slide.current = null;
    phone.haptic('tap');
    draft.release();
  }

  return (
    <View
      {...adjustable(label, text, (way) => isConnected && draft.step(nudge(shown, way, range)))}
      aria-disabled={!isConnected}
    >
      <View aria-hidden style={styles.rail}>
        {!isPlain && (
          <LinearGradient
            colors={track}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.gradient}
          />
        )}
        <Slider
          tapToSeek
          disabled={!isConnected}
          value={shown}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          minimumTrackTintColor={isPlain ? color : 'transparent'}
          maximumTrackTintColor={isPlain ? theme.track : 'transparent'}
          thumbTintColor={color}
          onSlidingStart={() => (slide.current = { sent: value ?? undefined })}
          onValueChange={move}
          onSlidingComplete={release}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { justifyContent: 'center' },
  gradient: { position: 'absolute', left: 0, right: 0, height: 12, borderRadius: radius.pill },
  slider: { height: size.touch },
});
