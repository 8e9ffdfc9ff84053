import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sidesOf, useWindowPane } from '../../hooks/useLayout';
import { space } from '../../theme/metrics';

interface Props {
  children: ReactNode;
}

export function ChipRow({ children }: Props): ReactNode {
  const pane = useWindowPane();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.chips, sidesOf(pane)]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm },
});
