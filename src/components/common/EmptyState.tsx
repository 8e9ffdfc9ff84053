import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';

export interface EmptyStateProps {
  icon: IconName;
  color: string;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, text, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconWell icon={icon} color={color} size={76} />
      <AppText role="heading" variant="figure" style={styles.centered}>
        {title}
      </AppText>
      {!!text && (
        <AppText variant="body" quiet style={styles.centered}>
          {text}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.lg,
  },
  centered: { maxWidth: 360, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: space.sm, marginTop: space.sm },
});
