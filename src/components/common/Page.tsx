import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sidesOf, useWindowPane } from '../../hooks/useLayout';
import { size, space } from '../../theme/metrics';

interface Props {
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
}

/** Scrolling content in one column of readable width. */
export function Page({ children, footer }: Props): ReactNode {
  const pane = useWindowPane();
  const edges = [sidesOf(pane), { paddingBottom: pane.bottom }];
  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, edges]}>
        <View style={[styles.column, styles.sections]}>{children}</View>
      </ScrollView>
      {footer && (
        <View style={edges}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.screen },
  column: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  sections: { flexGrow: 1, gap: space.screen },
  footer: { gap: space.sm, paddingTop: space.gap },
});
