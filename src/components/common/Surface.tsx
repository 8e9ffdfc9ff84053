import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/metrics';

/** The soft rounded card that most things sit on. */
export function Surface({ style, ...view }: ViewProps): ReactNode {
  const { card, shadow } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: card, boxShadow: shadow }, style]} {...view} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
});
