import { registerRootComponent, requireNativeModule, requireNativeView } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement } from 'react';
import { App } from './App';
import type { NativeStore } from './src/services/billing/NativeStore';
import { createStoreKitBilling } from './src/services/billing/storeKitBilling';
import type { CameraViewProps } from './src/services/home/HomeGateway';
import { createHomeKitGateway } from './src/services/home/homeKitGateway';
import type { NativeHomeKit } from './src/services/home/NativeHomeKit';
import { createSystemPhone } from './src/services/phone/systemPhone';
import { libraryPhotos } from './src/services/photos/libraryPhotos';
import type { Services } from './src/services/Services';
import { createSqliteStorage } from './src/services/storage/sqliteStorage';
import { createHomeScreenWidgets } from './src/services/widgets/homeScreenWidgets';

const services: Services = {
  gateway: createHomeKitGateway(requireNativeModule<NativeHomeKit>('RoomfoldHome')),
  CameraView: requireNativeView<CameraViewProps>('RoomfoldHome'),
  storage: createSqliteStorage(() => openDatabaseAsync('roomfold.db')),
  photos: libraryPhotos,
  billing: createStoreKitBilling(requireNativeModule<NativeStore>('RoomfoldStore')),
  widgets: createHomeScreenWidgets(),
  phone: createSystemPhone(),
};

registerRootComponent(() => createElement(App, { services }));
