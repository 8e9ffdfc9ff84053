import type { HomeGateway } from '../../src/services/home/HomeGateway';
import type { PhotoPick, Photos } from '../../src/services/photos/Photos';
import type { Services } from '../../src/services/Services';
import { createSqliteStorage } from '../../src/services/storage/sqliteStorage';
import type { Widgets } from '../../src/services/widgets/Widgets';
import type { WidgetSnapshot } from '../../src/widgets/snapshot';
import { createFakeBilling, type FakeBilling } from '../fakeBilling';
import { createFakePhone, type FakePhone } from './fakePhone';
import { createMemoryDatabase, type MemoryDatabase } from './memoryDatabase';

interface FakePhotos extends Photos {
  files: Set<string>;
  nextPick: PhotoPick['status'];
}

interface FakeServices<Gateway extends HomeGateway> extends Services {
  gateway: Gateway;
  database: MemoryDatabase;
  photos: FakePhotos;
  billing: FakeBilling;
  widgets: Widgets & { published: WidgetSnapshot[] };
  phone: FakePhone;
}

function createFakePhotos(): FakePhotos {
  let picks = 0;
  const fake: FakePhotos = {
    files: new Set(),
    nextPick: 'picked',
    pick() {
      if (fake.nextPick !== 'picked') return Promise.resolve({ status: fake.nextPick });
      const path = `photos/${++picks}.jpg`;
      fake.files.add(path);
      return Promise.resolve({ status: 'picked', path });
    },
    uriOf: (path) => `file:///documents/${path}`,
    list: () => [...fake.files],
    remove: (path) => fake.files.delete(path),
  };
  return fake;
}

/** Everything that the app needs to run in Node, around the given gateway. */
export async function createFakeServices<Gateway extends HomeGateway>(
  gateway: Gateway,
): Promise<FakeServices<Gateway>> {
  const database = await createMemoryDatabase();
  const published: WidgetSnapshot[] = [];
  return {
    gateway,
    database,
    CameraView: () => null,
    storage: createSqliteStorage(() => Promise.resolve(database)),
    photos: createFakePhotos(),
    billing: createFakeBilling(),
    widgets: { published, publish: (snapshot) => published.push(snapshot) },
    phone: createFakePhone(),
  };
}
