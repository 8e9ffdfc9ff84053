import { screen, within } from '@testing-library/react-native';
import {
  adjustable,
  control,
  controls,
  labelOf,
  launchApp,
  pass,
  tap,
  title,
  voiceOver,
} from '../support/app';

test('a tile reads as one element with its name and state', async () => {
  await launchApp();
  expect(screen.getByRole('switch', { name: 'Ceiling Light, 70 %', checked: true })).toBeVisible();
});

test("a light's long press and drag have named actions", async () => {
  await launchApp();
  const actions = control('Floor Lamp').props.accessibilityActions.map(({ label }) => label);
  expect(actions).toEqual(['Brighter', 'Dimmer', 'Adjust', 'Pin']);
});

test.each([
  ['Thermostat target', [['targetTemp', 21.5]]],
  ['Window Blinds position', [['targetPosition', 70]]],
  [
    'Ceiling Fan speed',
    [
      ['fanSpeed', 10],
      ['power', true],
    ],
  ],
  [
    'Room lights brightness',
    [
      ['brightness', 55],
      ['brightness', 55],
    ],
  ],
])('%s is adjustable', async (name, writes) => {
  const world = await launchApp();
  await voiceOver(adjustable(name), 'increment');
  await pass(300);
  expect(world.written()).toEqual(writes);
});

test('a toast is announced', async () => {
  const world = await launchApp();
  await tap('Evening');
  expect(world.phone.announcements).toEqual(['Ran Evening']);
});

test('a sheet holds the focus', async () => {
  await launchApp();
  await voiceOver('Floor Lamp', 'Adjust');
  expect([title(), controls('Television').map(labelOf)]).toEqual(['Floor Lamp', []]);
});

test.each([
  [{ width: 393 }, 2],
  [{ width: 951, height: 669 }, 3],
  [{ width: 393, fontScale: 3.1 }, 1],
])('in a window of %j the grid has %d columns', async (window, columns) => {
  await launchApp({ window });
  expect(within(screen.getAllByTestId('tile-row')[0]).getAllByTestId(/^cell /)).toHaveLength(
    columns,
  );
});
