import { screen } from '@testing-library/react-native';
import { device } from '../../dev/buildHome';
import {
  card,
  control,
  happen,
  labelOf,
  launchApp,
  pass,
  security,
  tap,
  tileNames,
} from '../support/app';

const rows = () => screen.getAllByRole('button', { name: /, / }).map(labelOf);
const lockedHome = () => ({ Hall: [device('lock', 'Door', { lockState: 'locked' })] });

test('one tap shows every lock and door, those that need attention first', async () => {
  const world = await launchApp();
  await happen(() => world.gateway.change(world.idOf('Patio Door'), 'contact', 'open'));
  await tap('Security');
  expect(rows()).toEqual([
    'Front Door, Entrance, Unlocked',
    'Patio Door, Living Room, Open · Low battery',
    'Garage Door, Entrance, Closed',
    'Back Door, Kitchen, Locked',
    'Alarm Panel, Bedroom, Disarmed',
  ]);
});

test('one tap shows everything that is on, by room', async () => {
  await launchApp({
    rooms: {
      Hall: [device('light', 'Lamp', { power: true }), device('outlet', 'Plug', { power: false })],
      Attic: [device('outlet', 'Heater', { power: false })],
      Den: [device('fan', 'Fan', { power: true })],
    },
  });
  await tap('Active');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Active',
    'Hall',
    'Den',
  ]);
  expect(tileNames()).toEqual(['Lamp', 'Fan']);
});

test('a device that goes offline leaves the active counts', async () => {
  const world = await launchApp();
  await happen(() => world.gateway.setReachable(world.idOf('Television'), false));
  expect(labelOf(control('Active'))).toBe('Active: 7');
  expect(card('Living Room')).toHaveTextContent(/2 active/);
});

test('the summary covers rooms past the free limit', async () => {
  const world = await launchApp({ pro: false });
  await happen(() => world.gateway.change(world.idOf('Back Door'), 'lockState', 'jammed'));
  expect(security()).toBe('1 unlocked, 1 jammed');
});

test('at a cold start the summary says Checking… until the locks answer', async () => {
  await launchApp({
    rooms: lockedHome(),
    before: ({ when }) => when({ name: 'read' }, { latencyMs: 800 }),
  });
  expect(security()).toBe('Checking…');
  await pass(800);
  expect(security()).toBe('All secure');
});

test('back from the background, an old All secure gives way to Checking… and then the truth', async () => {
  const world = await launchApp({ rooms: lockedHome() });
  await happen(() => world.phone.setPresence('background'));
  world.device('Door').values = { lockState: 'unlocked' };
  world.when({ name: 'read' }, { latencyMs: 800 });
  await happen(() => world.phone.setPresence('active'));
  expect(security()).toBe('Checking…');
  await pass(800);
  expect(security()).toBe('1 unlocked');
});
