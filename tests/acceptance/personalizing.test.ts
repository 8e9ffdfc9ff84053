import { screen } from '@testing-library/react-native';
import { cabin, demoHome } from '../../dev/demoHomes';
import {
  control,
  controls,
  drag,
  goToRoom,
  inside,
  labelOf,
  launchApp,
  longPress,
  relaunch,
  security,
  tap,
  tileNames,
  voiceOver,
} from '../support/app';

const roomOrder = () => inside('room-pills').getAllByRole('button').map(labelOf).slice(0, 3);

describe('photos', () => {
  let world;
  beforeEach(async () => {
    world = await launchApp();
    await tap('Room Settings');
    await tap('Choose a photo');
  });

  test('replacing one deletes the old file', async () => {
    await tap('Replace photo');
    expect(world.photos.list()).toEqual(['photos/2.jpg']);
  });

  test('removing one brings the colour back and deletes the file', async () => {
    await tap('Remove photo');
    expect(screen.queryByTestId('room-photo')).toBeNull();
    expect(world.photos.list()).toEqual([]);
  });

  test.each(['cancelled', 'denied', 'unreadable', 'notStored'])(
    'a pick that is %s keeps the old one',
    async (outcome) => {
      world.photos.nextPick = outcome;
      await tap('Replace photo');
      expect(screen.getByTestId('room-photo')).toHaveProp('source', [
        { uri: 'file:///documents/photos/1.jpg' },
      ]);
    },
  );

  test.each([
    ['denied', /allow Roomfold to see your photos/],
    ['unreadable', /couldn't be read/],
    ['notStored', /Free up some space/],
  ])('a pick that is %s says why', async (outcome, message) => {
    world.photos.nextPick = outcome;
    await tap('Replace photo');
    expect(screen.getByText(message)).toBeVisible();
  });

  test('the old file outlives a replacement that could not be saved', async () => {
    world.database.failsOn = (sql) => sql === 'COMMIT';
    await tap('Replace photo');
    await relaunch(world);
    expect(world.photos.list()).toEqual(['photos/1.jpg']);
  });
});

test('a swatch that another room uses says whose it is', async () => {
  await launchApp();
  await tap('Room Settings');
  expect(['Indigo', 'Teal'].map((name) => labelOf(control(name)))).toEqual([
    'Indigo, used by Entrance',
    'Teal',
  ]);
});

describe('order', () => {
  test('a dragged room keeps its new place', async () => {
    const world = await launchApp();
    await tap('Settings');
    await tap('Room order');
    await drag('reorder home:Living Room', { translationY: 140 });
    await relaunch(world);
    expect(roomOrder()).toEqual(['Entrance', 'Kitchen', 'Living Room']);
  });

  test('VoiceOver can move a room up', async () => {
    const world = await launchApp();
    await tap('Settings');
    await tap('Room order');
    await voiceOver(screen.getByLabelText(/^Kitchen/), 'Move up');
    await relaunch(world);
    expect(roomOrder()).toEqual(['Living Room', 'Kitchen', 'Entrance']);
  });

  test('a dragged control keeps its new place', async () => {
    const world = await launchApp();
    await tap('Edit');
    await drag(`reorder ${world.idOf('Television')}`, { translationY: -140 });
    await relaunch(world);
    expect(tileNames().slice(0, 2)).toEqual(['Ceiling Light', 'Television']);
  });

  test('a hidden lock leaves the panel and still counts for security', async () => {
    await launchApp();
    await goToRoom('Entrance');
    for (const button of ['Edit', 'Hide Front Door', 'Done']) await tap(button);
    expect(controls('Front Door')).toEqual([]);
    expect(security()).toBe('1 unlocked');
  });

  test('a change that cannot be saved is reported and taken back', async () => {
    const world = await launchApp();
    world.database.failsOn = (sql) => sql === 'COMMIT';
    for (const button of ['Edit', 'Hide Television', 'Done']) await tap(button);
    expect(screen.getByText(/Couldn't save that change/)).toBeOnTheScreen();
    expect(tileNames()).toContain('Television');
  });
});

describe('favorites', () => {
  test('with none, the screen says how to pin', async () => {
    await launchApp();
    await tap('Favorites');
    expect(screen.getByText('Long-press any control to pin it.')).toBeVisible();
  });

  test('a pinned tile is live', async () => {
    const world = await launchApp();
    await longPress('Television');
    await tap('Favorites');
    await tap('Television');
    expect(world.device('Television').values.power).toBe(false);
  });

  test('a light is pinned from its sheet, with the toast over the sheet', async () => {
    await launchApp();
    await longPress('Floor Lamp');
    await tap('Pin');
    expect(control('Unpin')).toBeVisible();
    expect(screen.getByText('Pinned Floor Lamp to Favorites')).toBeOnTheScreen();
  });

  test('a light can be unpinned in Favorites', async () => {
    await launchApp();
    await voiceOver('Floor Lamp', 'Pin');
    await tap('Favorites');
    await longPress('Floor Lamp');
    await tap('Unpin');
    await tap('Close');
    expect(tileNames()).toEqual([]);
  });

  test('a light with nothing to adjust pins at once', async () => {
    await launchApp();
    await goToRoom('Kitchen');
    await longPress('Under Cabinet');
    expect(labelOf(control('Under Cabinet'))).toBe('Under Cabinet, Off, Pinned');
  });

  test('Undo puts an unpinned favorite back in its place', async () => {
    await launchApp();
    for (const name of ['Television', 'Patio Door', 'Television']) await longPress(name);
    await tap('Undo');
    await tap('Favorites');
    expect(tileNames()).toEqual(['Television', 'Patio Door']);
  });

  test('they can be reordered', async () => {
    const world = await launchApp();
    for (const name of ['Television', 'Evening']) await longPress(name);
    await tap('Favorites');
    await tap('Edit');
    await drag(`reorder ${world.idOf('Television')}`, { translationY: 70 });
    await tap('Done');
    expect(tileNames()).toEqual(['Evening', 'Television']);
  });

  test('each home keeps its own', async () => {
    await launchApp({ homes: [demoHome(), cabin()], settings: { selectedHomeId: 'home' } });
    await longPress('Television');
    for (const button of ['Settings', 'Lake Cabin']) await tap(button);
    await longPress('Cabin Door');
    for (const button of ['Settings', 'Maple House', 'Favorites']) await tap(button);
    expect(tileNames()).toEqual(['Television']);
  });
});
