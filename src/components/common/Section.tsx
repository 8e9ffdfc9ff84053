import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Surface } from './Surface';

interface Props {
  title: string;
  children: ReactNode;
}

/** A small-caps title over one card, with a rule between its children. */
export function Section({ title, children }: Props): ReactNode {
  const { border } = useTheme();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section" quiet>
        {title}
      </AppText>
      <Surface style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.rule, { backgroundColor: border }]} />}
            {child}
          </Fragment>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { paddingHorizontal: space.md, paddingVertical: space.gap, gap: space.gap },
  rule: { height: 1 },
});
