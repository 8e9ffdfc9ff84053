import type { Home, Listing } from '../domain/home';
import type { Services } from '../services/Services';
import { createAccessoryStore, type AccessoryStore } from './accessories';
import { createCameraStore, type CameraStore } from './cameras';
import { createDiscoveryStore, type DiscoveryStore } from './discovery';
import { createEchoes, type Echoes } from './echoes';
import { createEnvironmentStore, type EnvironmentStore } from './environment';
import { createFavorites, type Favorites } from './favorites';
import { createLights, type Lights } from './lights';
import { createLinkStore, type LinkStore } from './links';
import { createPrefsStore, type PrefsStore } from './prefs';
import { createProStore, type ProStore } from './pro';
import { createReads, type Reads } from './reads';
import { createReports, type Reports } from './reports';
import { createRoomEdits, type RoomEdits } from './roomEdits';
import { createRoomsStore, type RoomsStore } from './rooms';
import { createSceneStore, type SceneStore } from './scenes';
import { createSettingsStore, type SettingsStore } from './settings';
import { createStatusStore, type StatusStore } from './status';
import { createToastStore, type ToastStore } from './toasts';
import { createWrites, type Writes } from './writes';

export interface Stores {
  accessories: AccessoryStore;
  cameras: CameraStore;
  discovery: DiscoveryStore;
  echoes: Echoes;
  environment: EnvironmentStore;
  favorites: Favorites;
  lights: Lights;
  links: LinkStore;
  prefs: PrefsStore;
  pro: ProStore;
  reads: Reads;
  reports: Reports;
  roomEdits: RoomEdits;
  rooms: RoomsStore;
  scenes: SceneStore;
  settings: SettingsStore;
  status: StatusStore;
  toasts: ToastStore;
  writes: Writes;
}

/** Builds the stores, each from those before it. Nothing runs until the launch store starts. */
export function createStores(services: Services): Stores {
  const environment = createEnvironmentStore(services);
  const toasts = createToastStore(services);
  const settings = createSettingsStore(services, toasts);
  const pro = createProStore(services, toasts);
  const prefs = createPrefsStore(services, toasts);
  const rooms = createRoomsStore({ prefs, pro, settings });
  const accessories = createAccessoryStore();
  const status = createStatusStore(accessories);
  const reports = createReports(accessories);
  const state = { environment, toasts, settings, pro, prefs, rooms, accessories, status, reports };

  const reads = createReads(services, state);
  const echoes = createEchoes({ ...state, reads });
  const writes = createWrites(services, { ...state, reads, echoes });
  const core = { ...state, reads, echoes, writes };

  function openHome(listing: Listing | null, homes: Home[]): void {
    if (listing?.home.id !== rooms.getState().listing?.home.id) {
      // Nothing that was under way in one home may land in another, an Undo included.
      writes.stop();
      echoes.stop();
      toasts.dismissUndo();
      reports.loseSight();
    }
    accessories.load(listing?.accessories ?? []);
    if (listing) prefs.sync(listing, homes);
    rooms.show(listing);
    reads.refreshAll();
  }

  return {
    ...core,
    cameras: createCameraStore(services),
    discovery: createDiscoveryStore(services, core, openHome),
    favorites: createFavorites(services, core),
    lights: createLights(core),
    links: createLinkStore(services),
    roomEdits: createRoomEdits(services, core),
    scenes: createSceneStore(services, core),
  };
}
