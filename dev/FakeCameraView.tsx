import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { CameraViewProps } from '../src/services/home/HomeGateway';

/** Left, top, width and height in percent, then colour and corner radius. */
type Shape = [number, number, number, number, string, number];

const STREET: Shape[] = [
  [8, 30, 24, 32, '#E8DCC8', 2],
  [6, 25, 28, 7, '#8A5A44', 4],
  [12, 38, 6, 10, '#6E93B5', 2],
  [22, 42, 6, 20, '#8A5A44', 2],
  [0, 60, 100, 40, '#5E9B5C', 0],
  [0, 62, 100, 11, '#77808C', 0],
  [42, 73, 18, 27, '#CFC6B4', 0],
  [78, 42, 3, 20, '#6B4A36', 0],
  [70, 18, 19, 32, '#3E7D4B', 999],
];

const GARDEN: Shape[] = [
  [4, 14, 24, 42, '#3E7D4B', 999],
  [68, 20, 28, 44, '#356E43', 999],
  [0, 44, 100, 18, '#B08A62', 0],
  [0, 60, 100, 40, '#69A85F', 0],
  [36, 58, 26, 5, '#F1EBDD', 3],
  [38, 62, 2, 10, '#F1EBDD', 0],
  [58, 62, 2, 10, '#F1EBDD', 0],
];

const DRIFT = {
  animationName: { from: { left: '-20%' }, to: { left: '100%' } },
  animationDuration: '14s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

/** A drawn view. In a stream, the cloud moves. */
export function FakeCameraView({ handle, style }: CameraViewProps): ReactNode {
  const shapes = handle.includes('Garden') ? GARDEN : STREET;
  return (
    <View testID={handle} style={[styles.frame, style]}>
      <LinearGradient colors={['#7DB4E6', '#F4F8FB']} style={styles.picture}>
        <Animated.View style={[styles.cloud, handle.startsWith('stream') && DRIFT]} />
        {shapes.map(([left, top, width, height, backgroundColor, borderRadius], index) => (
          <View
            key={index}
            style={{
              position: 'absolute',
              left: `${left}%`,
              top: `${top}%`,
              width: `${width}%`,
              height: `${height}%`,
              backgroundColor,
              borderRadius,
            }}
          />
        ))}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden' },
  cloud: {
    position: 'absolute',
    left: '46%',
    top: '16%',
    width: '18%',
    height: '9%',
    borderRadius: 999,
    backgroundColor: '#FFFFFF',
  },
});
