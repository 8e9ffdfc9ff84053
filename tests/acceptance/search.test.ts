import { screen } from '@testing-library/react-native';
import { device } from '../../dev/buildHome';
import {
  control,
  happen,
  inside,
  labelOf,
  launchApp,
  longPress,
  relaunch,
  shownRoom,
  tap,
  tileNames,
  type,
} from '../support/app';

const results = () =>
  screen.queryAllByRole('button', { name: /, / }).map((row) => labelOf(row).split(', ')[0]);

const rooms = () => ({
  Küche: [device('light', 'Lamp', { power: true }), device('outlet', 'Kettle', { power: false })],
  'Sam’s Room': [device('fan', 'Große Breeze', { power: false })],
});

test.each([
  ['kuche lamp', ['Lamp']],
  ['  LAMP   KÜCHE ', ['Lamp']],
  ["sam's", ['Sam’s Room', 'Große Breeze']],
  ['samsroom grosse', ['Große Breeze']],
  ['outlet', ['Kettle']],
  ['.*', []],
])('"%s" finds %j', async (query, expected) => {
  await launchApp({ rooms: rooms() });
  await tap('Search');
  await type(query);
  expect(results()).toEqual(expected);
});

test('the Active filter follows the home', async () => {
  const world = await launchApp({ rooms: rooms(), settings: { searchFilter: 'active' } });
  await tap('Search');
  await happen(() => world.gateway.change(world.idOf('Kettle'), 'power', true));
  expect(results()).toEqual(['Lamp', 'Kettle']);
});

test('the Favorites filter lists what is pinned', async () => {
  await launchApp({ rooms: rooms() });
  await longPress('Kettle');
  await tap('Search');
  await tap('Favorites');
  expect(results()).toEqual(['Kettle']);
});

test('the filter is kept over a relaunch', async () => {
  const world = await launchApp();
  await tap('Search');
  await tap('Offline');
  await relaunch(world);
  await tap('Search');
  expect(screen.getByLabelText('Offline')).toBeSelected();
});

test('a result leads to its room, with the panel open and the tile pointed out', async () => {
  const world = await launchApp();
  await tap('Search');
  await type('coffee');
  await tap('Coffee Maker');
  expect(shownRoom()).toBe('Kitchen');
  expect(control('Retract controls')).toBeExpanded();
  expect(inside(`cell ${world.idOf('Coffee Maker')}`).getByTestId('spotlight')).toBeVisible();
});

test('a hidden control can be found and reached', async () => {
  await launchApp({ rooms: rooms() });
  for (const button of ['Edit', 'Hide Kettle', 'Search', 'Kettle']) await tap(button);
  expect(tileNames()).toEqual(['Lamp', 'Kettle']);
});
