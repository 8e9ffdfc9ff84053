import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { Page } from '../../components/common/Page';
import { Toasts } from '../../components/common/Toasts';
import { useStores } from '../../hooks/useApp';
import { useIsUnfolded } from '../../hooks/useLayout';
import { useLinks } from '../../hooks/useLinks';
import { brand } from '../../theme/colors';
import { CompactRooms } from './CompactRooms';
import { HomeHeader } from './HomeHeader';
import { UnfoldedRooms } from './UnfoldedRooms';

function NoRooms(): ReactNode {
  const { t } = useTranslation();
  const { discovery } = useStores();
  return (
    <>
      <HomeHeader />
      <Page>
        <EmptyState icon="home-outline" color={brand.amber} title={t('rooms.empty')}>
          <ActionButton label={t('rooms.lookAgain')} onPress={discovery.find} />
        </EmptyState>
      </Page>
    </>
  );
}

export function RoomsScreen(): ReactNode {
  useLinks();
  const hasRooms = useStore(useStores().rooms, ({ list }) => list.length > 0);
  const layout = useIsUnfolded() ? <UnfoldedRooms /> : <CompactRooms />;
  return (
    <>
      {hasRooms ? layout : <NoRooms />}
      <Toasts />
    </>
  );
}
