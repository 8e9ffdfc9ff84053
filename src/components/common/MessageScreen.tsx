import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { NavyBar } from './NavyBar';
import { Page } from './Page';
import { Surface } from './Surface';

/** A whole screen with one thing to say. */
export function MessageScreen(message: EmptyStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NavyBar title={t('app.name')} />
      <Page>
        <Surface style={styles.card}>
          <EmptyState {...message} />
        </Surface>
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 'auto', paddingVertical: space.sm, borderRadius: radius.large },
});
