import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SafeSides } from '../components/common/SafeSides';
import { useStores } from '../hooks/useApp';
import { useTheme } from '../hooks/useTheme';
import { CameraScreen } from '../screens/cameras/CameraScreen';
import { CamerasScreen } from '../screens/cameras/CamerasScreen';
import { FavoritesScreen } from '../screens/favorites/FavoritesScreen';
import { LightScreen } from '../screens/light/LightScreen';
import { DiscoveryScreen } from '../screens/onboarding/DiscoveryScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { UpgradeScreen } from '../screens/pro/UpgradeScreen';
import { RoomSettingsScreen } from '../screens/rooms/RoomSettingsScreen';
import { RoomsScreen } from '../screens/rooms/RoomsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AppSettingsScreen } from '../screens/settings/AppSettingsScreen';
import { RoomOrderScreen } from '../screens/settings/RoomOrderScreen';
import { WidgetGuideScreen } from '../screens/settings/WidgetGuideScreen';
import { ActiveScreen } from '../screens/status/ActiveScreen';
import { SecurityListScreen } from '../screens/status/SecurityListScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

// The back swipe stays at the edge, because a sideways drag on a tile dims it.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootStack(): ReactNode {
  const phase = useStore(useStores().discovery, (discovery) => discovery.phase);
  const { page } = useTheme();

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <SafeSides>{children}</SafeSides>}
      >
        {phase === 'welcome' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {phase !== 'welcome' && phase !== 'ready' && (
          <Stack.Screen
            name="Discovery"
            component={DiscoveryScreen}
            options={{ animation: 'fade' }}
          />
        )}
        {phase === 'ready' && (
          <>
            <Stack.Screen name="Rooms" component={RoomsScreen} options={{ animation: 'none' }} />
            <Stack.Screen name="Favorites" component={FavoritesScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Active" component={ActiveScreen} />
            <Stack.Screen name="Security" component={SecurityListScreen} />
            <Stack.Screen name="Cameras" component={CamerasScreen} />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="Settings" component={AppSettingsScreen} />
            <Stack.Screen name="RoomOrder" component={RoomOrderScreen} />
            <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
            <Stack.Group screenOptions={{ presentation: 'modal' }}>
              <Stack.Screen name="Light" component={LightScreen} />
              <Stack.Screen name="RoomSettings" component={RoomSettingsScreen} />
              <Stack.Screen name="Upgrade" component={UpgradeScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
