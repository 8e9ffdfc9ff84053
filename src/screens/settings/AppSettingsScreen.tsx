import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { HomePicker } from '../../components/common/HomePicker';
import { IconRow, LinkRow } from '../../components/common/IconRow';
import { Page } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Toggle } from '../../components/common/Toggle';
import { ACCENTS } from '../../domain/accents';
import { FREE_ROOMS } from '../../domain/freeLimit';
import { useServices, useStores } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { NavStylePicker } from './NavStylePicker';

function ProSection({ onUpgrade }: { onUpgrade: () => void }): ReactNode {
  const { t } = useTranslation();
  const { pro } = useStores();
  const { proUnlocked, busy } = useStore(pro);
  const row = { icon: 'key', color: ACCENTS.amber, solid: true, title: t('pro.name') } as const;

  return (
    <Section title={t('pro.tag')}>
      {proUnlocked ? (
        <IconRow {...row} detail={t('pro.owned')} />
      ) : (
        <LinkRow {...row} detail={t('pro.freeLimit', { rooms: FREE_ROOMS })} onPress={onUpgrade} />
      )}
      <LinkRow
        icon="refresh"
        color={ACCENTS.green}
        title={t('pro.restore')}
        trailing={busy === 'restoring' && <ActivityIndicator />}
        onPress={() => void pro.restore()}
      />
    </Section>
  );
}

export function AppSettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { phone } = useServices();
  const { environment, settings } = useStores();
  const showNames = useStore(settings, ({ showRoomNames }) => showRoomNames);
  const isGranted = useStore(environment, ({ access }) => access === 'granted');

  return (
    <Screen title={t('settings.title')}>
      <Page>
        <Section title={t('settings.navigation')}>
          <NavStylePicker />
          <IconRow
            icon="text"
            color={ACCENTS.sky}
            title={t('settings.showRoomNames')}
            trailing={
              <Toggle
                label={t('settings.showRoomNames')}
                value={showNames}
                onChange={(showRoomNames) => settings.update({ showRoomNames })}
              />
            }
          />
          <LinkRow
            icon="swap-vertical"
            color={ACCENTS.indigo}
            title={t('settings.roomOrder')}
            onPress={() => navigation.navigate('RoomOrder')}
          />
        </Section>
        <HomePicker title={t('settings.home')} />
        <ProSection onUpgrade={() => navigation.navigate('Upgrade')} />
        <Section title={t('settings.phone')}>
          <LinkRow
            icon="grid"
            color={ACCENTS.violet}
            title={t('widgetGuide.title')}
            detail={t('widgetGuide.summary')}
            onPress={() => navigation.navigate('WidgetGuide')}
          />
          <LinkRow
            icon={isGranted ? 'shield-checkmark' : 'hand-left'}
            color={isGranted ? ACCENTS.teal : ACCENTS.coral}
            title={t('settings.access')}
            detail={t(isGranted ? 'settings.granted' : 'settings.denied')}
            onPress={phone.openSettings}
          />
        </Section>
      </Page>
    </Screen>
  );
}
