import { screen } from '@testing-library/react-native';
import { cabin, demoHome } from '../../dev/demoHomes';
import {
  control,
  controls,
  goToRoom,
  happen,
  launchApp,
  pass,
  relaunch,
  shownRoom,
  tap,
} from '../support/app';

const failingDiscovery = {
  before: ({ when }) => when({ name: 'listHomes' }, { failure: 'noAnswer' }),
};

test('HomeKit is not touched before the user allows it', async () => {
  const world = await launchApp({ freshInstall: true });
  expect(world.gateway.calls).toEqual([]);
});

test('allowing access leads to the first room', async () => {
  await launchApp({ freshInstall: true });
  await tap('Allow home access');
  expect(shownRoom()).toBe('Living Room');
});

test('the permission prompt has no deadline', async () => {
  const world = await launchApp({
    freshInstall: true,
    before: ({ when }) => when({ name: 'requestAccess' }, { latencyMs: 60_000 }),
  });
  await tap('Allow home access');
  await pass(60_000);
  expect(world.calls('requestAccess')).toHaveLength(1);
  expect(shownRoom()).toBe('Living Room');
});

test('the denial screen opens Settings', async () => {
  const world = await launchApp({ before: ({ gateway }) => gateway.setAccess('denied') });
  await tap('Open Settings');
  expect(world.phone.settingsOpened).toBe(1);
});

test('access given in Settings opens the home without a tap', async () => {
  const world = await launchApp({ before: ({ gateway }) => gateway.setAccess('denied') });
  await happen(() => world.gateway.setAccess('granted'), 300);
  expect(shownRoom()).toBe('Living Room');
});

test('with no home, Retry finds one that was set up since', async () => {
  const world = await launchApp({ homes: [] });
  expect(screen.getByText('No home found — set one up in the home app')).toBeVisible();
  world.gateway.homes.push(cabin());
  await tap('Retry');
  expect(shownRoom()).toBe('Lounge');
});

test('discovery backs off for 2, 4 and 8 seconds', async () => {
  const times = [];
  await launchApp({
    before: ({ gateway }) => {
      gateway.behave = ({ name }) =>
        name === 'listHomes' && times.push(Date.now()) ? { failure: 'noAnswer' } : {};
    },
  });
  await pass(60_000);
  expect(times.map((time) => time - times[0])).toEqual([0, 2000, 6000, 14_000]);
});

test('discovery says when it will try again', async () => {
  await launchApp(failingDiscovery);
  await pass(2000);
  expect(screen.getByText('Finding your home…')).toBeVisible();
  expect(screen.getByText(/Trying again in 4 seconds/)).toBeVisible();
});

test('Retry is offered once the backoff has run out', async () => {
  await launchApp(failingDiscovery);
  expect(controls('Retry')).toEqual([]);
  await pass(14_000);
  expect(control('Retry')).toBeVisible();
});

test('a listing that hangs counts as failed after 10 seconds', async () => {
  await launchApp({ before: ({ when }) => when({ name: 'listRooms' }, { latencyMs: Infinity }) });
  await pass(10_000);
  expect(screen.getByText(/Trying again in 2 seconds/)).toBeVisible();
});

test('with two homes the user picks one, once', async () => {
  const world = await launchApp({ homes: [demoHome(), cabin()] });
  await tap('Lake Cabin');
  await relaunch(world);
  expect(shownRoom()).toBe('Lounge');
});

test('Settings switches to another home', async () => {
  await launchApp({ homes: [demoHome(), cabin()], settings: { selectedHomeId: 'home' } });
  await tap('Settings');
  await tap('Lake Cabin');
  expect(shownRoom()).toBe('Lounge');
});

test('a returning user lands in the room that they left', async () => {
  const world = await launchApp();
  await goToRoom('Bedroom');
  await relaunch(world);
  expect(shownRoom()).toBe('Bedroom');
});

test('a home without rooms says what to do', async () => {
  await launchApp({ rooms: {} });
  expect(screen.getByText(/no rooms yet/)).toBeVisible();
});
