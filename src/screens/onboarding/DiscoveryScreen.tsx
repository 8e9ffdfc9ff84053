import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/common/ActionButton';
import { HomePicker } from '../../components/common/HomePicker';
import { MessageScreen } from '../../components/common/MessageScreen';
import { NavyBar } from '../../components/common/NavyBar';
import { Page } from '../../components/common/Page';
import { useServices, useStores } from '../../hooks/useApp';
import { BACKOFF_SECONDS, hasGivenUp } from '../../store/discovery';
import { brand } from '../../theme/colors';

export function DiscoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useServices();
  const { discovery } = useStores();
  const state = useStore(discovery);
  const retry = { label: t('common.retry'), onPress: discovery.find };

  if (state.phase === 'denied') {
    return (
      <MessageScreen
        icon="hand-left-outline"
        color={brand.amber}
        title={t('discovery.denied')}
        text={t('discovery.deniedHelp')}
      >
        <ActionButton label={t('common.openSettings')} onPress={phone.openSettings} />
        <ActionButton secondary {...retry} />
      </MessageScreen>
    );
  }
  if (state.phase === 'noHome') {
    return (
      <MessageScreen icon="home-outline" color={brand.amber} title={t('discovery.noHome')}>
        <ActionButton {...retry} />
      </MessageScreen>
    );
  }
  if (state.phase === 'choosing') {
    return (
      <>
        <NavyBar title={t('discovery.choose')} />
        <Page>
          <HomePicker title={t('discovery.yourHomes')} />
        </Page>
      </>
    );
  }
  if (hasGivenUp(state)) {
    return (
      <MessageScreen
        icon="cloud-offline-outline"
        color={brand.red}
        title={t('discovery.failed')}
        text={t('discovery.failedHelp')}
      >
        <ActionButton {...retry} />
      </MessageScreen>
    );
  }

  const seconds = BACKOFF_SECONDS[state.failures - 1];
  return (
    <MessageScreen
      icon="home"
      color={brand.teal}
      title={t('discovery.finding')}
      text={seconds ? t('discovery.retrying', { seconds }) : undefined}
    >
      <ActivityIndicator size="large" color={brand.teal} />
    </MessageScreen>
  );
}
