import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement, Suspense, use, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { App } from '../App';
import { ignore } from '../src/services/ignore';
import type { Phone } from '../src/services/phone/Phone';
import { createSystemPhone } from '../src/services/phone/systemPhone';
import type { Services } from '../src/services/Services';
import { createSqliteStorage } from '../src/services/storage/sqliteStorage';
import { createFakeBilling, PURCHASED } from './fakeBilling';
import { FakeCameraView } from './FakeCameraView';
import { createFakeHomeGateway } from './fakeHomeGateway';
import { inlinePhotos } from './inlinePhotos';
import { scenarioFor } from './scenarios';
import { seedStorage } from './seedStorage';

const browserDialogs: Partial<Phone> = {
  confirm: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  openSettings: () => window.alert('On a phone, this opens Settings.'),
  haptic: ignore,
};

async function createServices(): Promise<Services> {
  const query = new URL((await Linking.getInitialURL()) ?? 'roomfold://').searchParams;
  const scenario = scenarioFor(query);
  const storage = createSqliteStorage(() =>
    openDatabaseAsync(`demo-${query.get('scenario') ?? 'fresh'}.db`),
  );
  // A database that won't open is the app's to report.
  if (scenario.isOwner) await seedStorage(storage, { pro: true }).catch(ignore);

  return {
    gateway: createFakeHomeGateway(scenario),
    CameraView: FakeCameraView,
    storage,
    photos: inlinePhotos,
    billing: createFakeBilling({
      latencyMs: 400,
      ...(scenario.isOwner && { ownership: PURCHASED }),
    }),
    widgets: { publish: ignore },
    phone: {
      ...createSystemPhone(),
      ...(Platform.OS === 'web' && browserDialogs),
      temperatureUnit: () => scenario.unit,
      launchLink: () => Promise.resolve(query.get('link')),
    },
  };
}

const services = createServices();

function DemoApp(): ReactNode {
  return createElement(App, { services: use(services) });
}

registerRootComponent(() => createElement(Suspense, null, createElement(DemoApp)));
