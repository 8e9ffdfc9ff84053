import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../domain/range';
import { size, space } from '../theme/metrics';
import { LARGE_TEXT_SCALE, MAX_TEXT_SCALE } from '../theme/typography';
import { useServices } from './useApp';

/** A column of the window: its width, and the padding that keeps content off its edges. */
export interface Pane {
  width: number;
  gutter: number;
  bottom: number;
}

/** The whole window between its side insets. */
export function useWindowPane(): Pane {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: width - insets.left - insets.right,
    gutter: useServices().phone.isTablet ? space.xl : space.screen,
    bottom: insets.bottom + space.md,
  };
}

export function useIsUnfolded(): boolean {
  return useWindowDimensions().width >= size.unfolded;
}

export function useTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_TEXT_SCALE);
}

export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}

export function sidesOf({ gutter }: Pane): { paddingHorizontal: number } {
  return { paddingHorizontal: gutter };
}
