import { screen } from '@testing-library/react-native';
import { control, goToRoom, launchApp, shownRoom, tap } from '../support/app';

function breakDown() {
  throw new Error('broken on purpose');
}

// React logs each error that a boundary catches.
const expectLoggedErrors = () => jest.mocked(console.error).mockImplementation(() => {});

test('a fault in one tile leaves the others working', async () => {
  expectLoggedErrors();
  await launchApp({ before: (world) => (world.cameraView = breakDown) });
  await goToRoom('Entrance');
  await tap('Boot Dryer');
  expect(screen.getByText("Can't be shown right now")).toBeVisible();
  expect(control('Boot Dryer')).toBeChecked();
});

test('after a fault above the tiles, Try again brings the app back', async () => {
  expectLoggedErrors();
  const world = await launchApp();
  const uriOf = jest.spyOn(world.photos, 'uriOf').mockImplementation(breakDown);
  await tap('Room Settings');
  await tap('Choose a photo');
  uriOf.mockRestore();
  await tap('Try again');
  expect(shownRoom()).toBe('Living Room');
});

test('a database that will not open can be tried again', async () => {
  const world = await launchApp({ before: ({ database }) => (database.failsOn = () => true) });
  expect(screen.getByText("Couldn't open your settings")).toBeVisible();
  world.database.failsOn = () => false;
  await tap('Try again');
  expect(shownRoom()).toBe('Living Room');
});

test('a database from a newer version is explained and left untouched', async () => {
  const world = await launchApp({
    async before({ database }) {
      await database.execAsync('PRAGMA user_version = 99');
      database.statements.length = 0;
    },
  });
  expect(screen.getByText('Update Roomfold to continue')).toBeVisible();
  expect(world.database.statements).toEqual(['PRAGMA user_version']);
});
