import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { BAR_TEXT_SCALE, MAX_TEXT_SCALE, typography } from '../../theme/typography';

interface Props extends TextProps {
  variant: keyof typeof typography;
  color?: string;
  quiet?: boolean;
  /** It sits in something that can't scroll, so it grows only so far. */
  inBar?: boolean;
}

export function AppText({ variant, color, quiet, inBar, style, ...text }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={inBar ? BAR_TEXT_SCALE : MAX_TEXT_SCALE}
      style={[
        typography[variant],
        { color: color ?? (quiet ? theme.textQuiet : theme.text) },
        style,
      ]}
      {...text}
    />
  );
}
