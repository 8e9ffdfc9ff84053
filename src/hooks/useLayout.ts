import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../theme/metrics';
import { LARGE_TEXT_SCALE } from '../theme/typography';
import { useServices } from './useApp';

/** A column of the window: its width, and the padding that keeps content off its edges. */
export interface Pane {
  width: number;
  left: number;
  right: number;
  bottom: number;
}

export function useGutter(): number {
  return useServices().phone.isTablet ? space.xl : space.screen;
}

export function useWindowPane(): Pane {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  return {
    width,
    left: insets.left + gutter,
    right: insets.right + gutter,
    bottom: insets.bottom + space.md,
  };
}

export function useIsUnfolded(): boolean {
  return useWindowDimensions().width >= size.unfolded;
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}

export function sidesOf({ left, right }: Pane): { paddingLeft: number; paddingRight: number } {
  return { paddingLeft: left, paddingRight: right };
}
