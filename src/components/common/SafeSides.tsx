import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { brand } from '../../theme/colors';

/** Keeps a screen between the side insets. They are navy, since a foldable's status bar is there. */
export function SafeSides({ children }: { children: ReactNode }): ReactNode {
  const { page } = useTheme();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.sides}>
      <View style={[styles.screen, { backgroundColor: page }]}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sides: { flex: 1, backgroundColor: brand.navy },
  screen: { flex: 1 },
});
