import type { Unsubscribe } from 'nanoevents';
import type { TemperatureUnit } from '../../domain/temperature';

/** "Inactive" is the app switcher or a system sheet: HomeKit still reports, but the end may be near. */
export type Presence = 'active' | 'inactive' | 'background';

export type Haptic = 'tick' | 'tap' | 'success' | 'error';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface Phone {
  isTablet: boolean;
  temperatureUnit: () => TemperatureUnit;
  presence: () => Presence;
  onPresenceChange: (listener: (presence: Presence) => void) => Unsubscribe;
  onOnlineChange: (listener: (online: boolean) => void) => Unsubscribe;
  launchLink: () => Promise<string | null>;
  onLink: (listener: (url: string) => void) => Unsubscribe;
  openSettings: () => void;
  confirm: (question: Question) => Promise<boolean>;
  haptic: (haptic: Haptic) => void;
  /** Speaks through VoiceOver. */
  announce: (text: string) => void;
  /** Cryptographically random. */
  uuid: () => string;
}
