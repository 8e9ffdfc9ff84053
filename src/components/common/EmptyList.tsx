import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Navigation } from '../../navigation/routes';
import { ActionButton } from './ActionButton';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Page } from './Page';

/** A list screen with nothing to list. */
export function EmptyList(message: Omit<EmptyStateProps, 'children'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <Page>
      <EmptyState {...message}>
        <ActionButton label={t('common.backToRooms')} onPress={() => navigation.popTo('Rooms')} />
      </EmptyState>
    </Page>
  );
}
