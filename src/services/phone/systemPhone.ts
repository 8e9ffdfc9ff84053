import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { deviceType, DeviceType } from 'expo-device';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, Alert, AppState, Linking, type AppStateStatus } from 'react-native';
import { t } from '../../i18n';
import { ignore } from '../ignore';
import type { Haptic, Phone, Presence } from './Phone';

function toPresence(state: AppStateStatus): Presence {
  return state === 'background' || state === 'inactive' ? state : 'active';
}

function play(haptic: Haptic): Promise<void> {
  switch (haptic) {
    case 'tick':
      return Haptics.selectionAsync();
    case 'tap':
      return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    case 'success':
      return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    case 'error':
      return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  }
}

export function createSystemPhone(): Phone {
  // By default NetInfo probes a Google address. The app makes no request of its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isTablet: deviceType === DeviceType.TABLET,
    temperatureUnit: () => getLocales()[0].temperatureUnit ?? 'celsius',
    presence: () => toPresence(AppState.currentState),
    onPresenceChange(listener) {
      const subscription = AppState.addEventListener('change', (to) => listener(toPresence(to)));
      return () => subscription.remove();
    },
    // Null means not yet known, and Wi-Fi without internet is a working home.
    onOnlineChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    launchLink: () => Linking.getInitialURL(),
    onLink(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openSettings: () => void Linking.openSettings(),
    confirm: ({ title, message, confirmLabel }) =>
      new Promise((resolve) =>
        Alert.alert(title, message, [
          { text: t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, onPress: () => resolve(true) },
        ]),
      ),
    haptic: (haptic) => void play(haptic).catch(ignore),
    announce: (text) => AccessibilityInfo.announceForAccessibility(text),
    uuid: randomUUID,
  };
}
