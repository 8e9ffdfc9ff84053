import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { IconButton } from '../../components/common/IconButton';
import { NavyBar } from '../../components/common/NavyBar';
import { StatusStrip } from '../../components/rooms/StatusStrip';
import { useStores } from '../../hooks/useApp';
import type { Navigation } from '../../navigation/routes';

const DESTINATIONS = [
  { route: 'Favorites', icon: 'star', label: 'favorites.title' },
  { route: 'Search', icon: 'search', label: 'search.title' },
  { route: 'Settings', icon: 'settings-sharp', label: 'settings.title' },
] as const;

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const name = useStore(useStores().rooms, ({ listing }) => listing?.home.name);

  const actions = DESTINATIONS.map(({ route, icon, label }) => (
    <IconButton
      key={route}
      onNavy
      icon={icon}
      label={t(label)}
      onPress={() => navigation.navigate(route)}
    />
  ));

  return (
    <>
      <NavyBar title={name || t('app.name')} actions={actions}>
        <StatusStrip />
      </NavyBar>
      <ConnectionBanner />
    </>
  );
}
