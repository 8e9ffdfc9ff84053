import { cabin, demoHome } from '../../dev/demoHomes';
import { launchHeadless } from '../../dev/node/headlessApp';
import { elapse, launchStores } from '../../tests/support/world';

async function launchWithPhoto(options) {
  const world = await launchStores(options);
  await world.app.roomEdits.pickPhoto('home:Kitchen');
  return world;
}

test('photo files that no row refers to are removed at launch', async () => {
  const world = await launchWithPhoto();
  world.photos.files.add('photos/stray.jpg');
  await launchHeadless(world);
  expect(world.photos.list()).toEqual(['photos/1.jpg']);
});

test('no photo is removed when a row could not be read', async () => {
  const world = await launchWithPhoto();
  await world.database.execAsync('UPDATE roomPrefs SET photoPath = CAST(photoPath AS BLOB)');
  await launchHeadless(world);
  expect(world.photos.list()).toEqual(['photos/1.jpg']);
});

test.each([
  ['a denial', ({ gateway }) => gateway.setAccess('denied')],
  ['an error', ({ when }) => when({ name: 'listScenes' }, { failure: 'refused' })],
  [
    'an empty answer',
    ({ gateway }) => Object.assign(gateway.homes[0], { rooms: [], accessories: [] }),
  ],
  ['a home that is missing for now', ({ gateway }) => gateway.homes.shift()],
])('%s removes no preferences', async (_, trouble) => {
  const world = await launchWithPhoto({
    homes: [demoHome(), cabin()],
    settings: { selectedHomeId: 'home' },
  });
  const [before] = (await world.storage.load()).homes;
  trouble(world);
  world.app.discovery.find();
  await elapse(20_000);
  expect((await world.storage.load()).homes).toContainEqual(before);
});

test('each install makes one link key of its own', async () => {
  const [first, second] = [await launchStores(), await launchStores()];
  const keyOf = (app) => app.settings.getState().linkKey;
  expect(keyOf(await launchHeadless(first))).toBe(keyOf(first.app));
  expect(keyOf(second.app)).not.toBe(keyOf(first.app));
});
