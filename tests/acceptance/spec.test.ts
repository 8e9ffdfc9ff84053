import { screen, within } from '@testing-library/react-native';
import { device } from '../../dev/buildHome';
import { ACCENTS } from '../../src/domain/accents';
import {
  adjustable,
  card,
  control,
  controls,
  flip,
  goToRoom,
  inside,
  labelOf,
  launchApp,
  longPress,
  pass,
  relaunch,
  setWindow,
  shownRoom,
  slide,
  tap,
  title,
} from '../support/app';

const fourRooms = () =>
  Object.fromEntries(
    ['A', 'B', 'C', 'D'].map((room) => [
      `Room ${room}`,
      [device('outlet', `Outlet ${room}`, { power: false })],
    ]),
  );
const pills = () => inside('room-pills').getAllByRole('button').map(labelOf);

test('1. denying access on a fresh install explains it, offers Retry and shows no rooms', async () => {
  await launchApp({ freshInstall: true, before: ({ gateway }) => gateway.setAccess('denied') });
  await tap('Allow home access');
  expect(screen.getByText(/open Settings.*turn on Roomfold/)).toBeVisible();
  expect(control('Retry')).toBeVisible();
  expect(screen.queryByText('Living Room')).toBeNull();
});

test('2. without Pro, rooms three and four show a lock that opens Upgrade', async () => {
  await launchApp({ rooms: fourRooms(), pro: false });
  expect(pills()).toEqual(['Room A', 'Room B', 'Room C, Needs Pro', 'Room D, Needs Pro']);
  await goToRoom('Room C');
  expect(title()).toBe('Upgrade');
});

test('3. a purchase unlocks every room, also after a relaunch', async () => {
  const world = await launchApp({ rooms: fourRooms(), pro: false });
  await goToRoom('Room C');
  await tap('Buy for $4.99');
  world.billing.reachable = false;
  await relaunch(world);
  expect(pills()).toEqual(['Room A', 'Room B', 'Room C', 'Room D']);
});

test('4. dragging a light from 20 % to 80 % changes the accessory and the tile', async () => {
  const world = await launchApp();
  await longPress('Floor Lamp, 20 %');
  await slide('Brightness', 50, 80);
  await tap('Close');
  expect(world.device('Floor Lamp').values.brightness).toBe(80);
  expect(within(control('Floor Lamp')).getByText('80 %')).toBeVisible();
});

test('5. two taps on + take a thermostat from 21° to 22° in one write', async () => {
  const world = await launchApp();
  await tap('Raise Thermostat target');
  await tap('Raise Thermostat target');
  expect(adjustable('Thermostat target')).toHaveTextContent('22°');
  expect(world.written()).toEqual([]);
  await pass(300);
  expect(world.written()).toEqual([['targetTemp', 22]]);
});

test('6. a long press pins an outlet to Favorites, labelled with its room', async () => {
  await launchApp({ rooms: fourRooms() });
  await goToRoom('Room B');
  await longPress('Outlet B');
  await tap('Favorites');
  expect(within(control('Outlet B')).getByText('Room B')).toBeVisible();
});

test('7. a room keeps its photo and teal accent after a relaunch', async () => {
  const world = await launchApp();
  await tap('Room Settings');
  await tap('Choose a photo');
  await tap('Teal');
  await relaunch(world);
  const face = within(card('Living Room'));
  expect(face.getByTestId('room-photo')).toHaveProp('source', [
    { uri: 'file:///documents/photos/1.jpg' },
  ]);
  expect(face.getByTestId('room-accent')).toHaveStyle({ backgroundColor: ACCENTS.teal });
});

test('8. the Offline filter lists only the unreachable accessory', async () => {
  await launchApp();
  await tap('Search');
  await tap('Offline');
  expect(screen.getAllByRole('button', { name: /, / }).map(labelOf)).toEqual([
    'Porch Light, Entrance, Offline · Off',
  ]);
});

test('9. with room names off, the cards show none', async () => {
  await launchApp();
  expect(card('Living Room')).toHaveTextContent(/Living Room/);
  await tap('Settings');
  await flip('Show room names', false);
  await tap('Back');
  expect(card('Living Room')).not.toHaveTextContent(/Living Room/);
});

test('10. unfolding puts navigator and controls side by side, on the same room', async () => {
  await launchApp({ window: { width: 466, height: 678 } });
  await goToRoom('Kitchen');
  expect(screen.queryByTestId('side-by-side')).toBeNull();
  await setWindow({ width: 951, height: 669 });
  expect(screen.getByTestId('side-by-side')).toHaveStyle({ flexDirection: 'row' });
  expect(shownRoom()).toBe('Kitchen');
});

test('11. tapping Evening runs the scene and confirms it', async () => {
  await launchApp();
  await tap('Evening');
  expect(controls('Ceiling Light, 35 %')).toHaveLength(1);
  expect(screen.getByText('Ran Evening')).toBeOnTheScreen();
});

test('12. a write to an accessory that drops away is retried, reverted and reported', async () => {
  const world = await launchApp();
  world.when({ name: 'write' }, { latencyMs: 200 });
  await tap('Television');
  world.device('Television').reachable = false;
  await pass(1000);
  expect(control('Television')).not.toBeChecked();
  await pass(2000);
  expect(world.written()).toHaveLength(2);
  expect(control('Television')).toBeChecked();
  expect(screen.getByText("Couldn't reach Television — try again.")).toBeOnTheScreen();
});
