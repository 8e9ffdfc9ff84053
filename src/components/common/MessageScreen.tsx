import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme/metrics';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { NavyBar } from './NavyBar';
import { Page } from './Page';
import { Surface } from './Surface';

/** A whole screen with one thing to say. */
export function MessageScreen(message: EmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { page } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: page }]}>
      <NavyBar title={t('app.name')} />
      <Page>
        <Surface style={styles.card}>
          <EmptyState {...message} />
        </Surface>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  card: { marginVertical: 'auto', paddingVertical: space.sm, borderRadius: radius.large },
});
