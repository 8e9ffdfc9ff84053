import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '../theme/colors';
import { toneOf, type Tone } from '../theme/tones';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function useTone(color: string): Tone {
  return toneOf(color, useTheme());
}
