import { randomUUID } from 'node:crypto';
import { createNanoEvents } from 'nanoevents';
import type { TemperatureUnit } from '../../src/domain/temperature';
import type { Haptic, Phone, Presence, Question } from '../../src/services/phone/Phone';

export interface FakePhone extends Phone {
  unit: TemperatureUnit;
  launchedWith: string | null;
  /** How the user answers questions. */
  agrees: boolean;
  questions: Question[];
  haptics: Haptic[];
  announcements: string[];
  settingsOpened: number;
  setPresence: (presence: Presence) => void;
  setOnline: (online: boolean) => void;
  openLink: (url: string) => void;
}

export function createFakePhone(): FakePhone {
  const events = createNanoEvents();
  let presence: Presence = 'active';

  const fake: FakePhone = {
    unit: 'celsius',
    launchedWith: null,
    agrees: true,
    questions: [],
    haptics: [],
    announcements: [],
    settingsOpened: 0,
    setPresence(next) {
      presence = next;
      events.emit('presence', next);
    },
    setOnline: (online) => events.emit('online', online),
    openLink: (url) => events.emit('link', url),

    isTablet: false,
    temperatureUnit: () => fake.unit,
    presence: () => presence,
    onPresenceChange: (listener) => events.on('presence', listener),
    onOnlineChange: (listener) => events.on('online', listener),
    launchLink: () => Promise.resolve(fake.launchedWith),
    onLink: (listener) => events.on('link', listener),
    openSettings: () => fake.settingsOpened++,
    confirm(question) {
      fake.questions.push(question);
      return Promise.resolve(fake.agrees);
    },
    haptic: (haptic) => fake.haptics.push(haptic),
    announce: (text) => fake.announcements.push(text),
    uuid: randomUUID,
  };
  return fake;
}
