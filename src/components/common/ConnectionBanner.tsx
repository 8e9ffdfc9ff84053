import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../hooks/useApp';
import { sidesOf, useWindowPane } from '../../hooks/useLayout';
import { hasGivenUp } from '../../store/discovery';
import { Notice } from './Notice';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useServices();
  const { discovery, environment } = useStores();
  const pane = useWindowPane();
  const isDenied = useStore(environment, ({ access }) => access === 'denied');
  const isOnline = useStore(environment, ({ online }) => online);
  const isOutdated = useStore(discovery, hasGivenUp);
  const style = [styles.banner, sidesOf(pane)];

  if (isDenied) {
    const action = { label: t('common.openSettings'), onPress: phone.openSettings };
    return <Notice icon="hand-left" text={t('banner.denied')} action={action} style={style} />;
  }
  if (!isOnline) return <Notice icon="cloud-offline" text={t('banner.offline')} style={style} />;
  if (isOutdated) {
    const action = { label: t('common.retry'), onPress: discovery.find };
    return <Notice icon="sync" text={t('banner.outdated')} action={action} style={style} />;
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
