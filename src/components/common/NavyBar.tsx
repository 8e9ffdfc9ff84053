import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sidesOf, useWindowPane } from '../../hooks/useLayout';
import { brand, NAVY_GRADIENT } from '../../theme/colors';
import { size, space } from '../../theme/metrics';
import { AppText } from './AppText';

interface Props {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
  /** A sheet starts below the status bar. */
  sheet?: boolean;
  children?: ReactNode;
}

/** The navy gradient header. */
export function NavyBar({ title, leading, actions, sheet, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const pane = useWindowPane();
  const paddingTop = Math.max(sheet ? 0 : top, space.sm) + space.xs;
  return (
    <LinearGradient colors={NAVY_GRADIENT} style={[styles.bar, sidesOf(pane), { paddingTop }]}>
      <View style={styles.row}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <AppText
          role="heading"
          variant="title"
          inBar
          color={brand.onNavy}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingBottom: space.gap },
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginRight: -3,
  },
  leading: { marginLeft: -3, marginRight: space.sm },
  title: { flex: 1 },
});
