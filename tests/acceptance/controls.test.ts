import { screen } from '@testing-library/react-native';
import { device } from '../../dev/buildHome';
import {
  card,
  control,
  drag,
  goToRoom,
  happen,
  holdSlider,
  labelOf,
  launchApp,
  pass,
  security,
  slide,
  tap,
  voiceOver,
} from '../support/app';

describe('a waiting value', () => {
  test('is sent after 300 ms of rest, with the finger still down', async () => {
    const world = await launchApp();
    await holdSlider('Window Blinds position').move(20);
    await pass(299);
    expect(world.written()).toEqual([]);
    await pass(1);
    expect(world.written()).toEqual([['targetPosition', 20]]);
  });

  test('is sent at once when its control goes away', async () => {
    const world = await launchApp();
    await tap('Raise Thermostat target');
    await goToRoom('Kitchen');
    expect(world.written()).toEqual([['targetTemp', 21.5]]);
  });

  test('is sent at once when the app leaves the foreground', async () => {
    const world = await launchApp();
    await tap('Raise Thermostat target');
    await happen(() => world.phone.setPresence('inactive'));
    expect(world.written()).toEqual([['targetTemp', 21.5]]);
  });
});

describe('tiles', () => {
  test('a tile is busy until its write is confirmed', async () => {
    const world = await launchApp();
    world.when({ name: 'write' }, { latencyMs: 500 });
    await tap('Television');
    expect(control('Television')).toBeBusy();
    await pass(500);
    expect(control('Television')).not.toBeBusy();
  });

  test('dragging a lamp to zero turns it off', async () => {
    const world = await launchApp();
    await drag(`dim ${world.idOf('Floor Lamp')}`, { translationX: -120 });
    expect(world.written()).toEqual([['power', false]]);
  });

  test('VoiceOver can dim a lamp on its tile', async () => {
    await launchApp();
    await voiceOver('Floor Lamp', 'Brighter');
    expect(labelOf(control('Floor Lamp'))).toBe('Floor Lamp, 30 %');
  });

  test('a blind says that it is closing, and then that it is closed', async () => {
    await launchApp();
    await tap('Close Window Blinds');
    expect(labelOf(control('Window Blinds'))).toBe('Window Blinds, Closing');
    await pass(3000);
    expect(labelOf(control('Window Blinds'))).toBe('Window Blinds, Closed');
  });

  test('a blind with slats can be tilted', async () => {
    const world = await launchApp();
    await goToRoom('Bedroom');
    await slide('Shutters tilt', -45);
    expect(world.written()).toEqual([['tilt', -45]]);
  });

  test.each(['Front Door', 'Garage Door'])('a tap on %s writes nothing', async (name) => {
    const world = await launchApp();
    await goToRoom('Entrance');
    await tap(name);
    expect(world.written()).toEqual([]);
  });

  test('a low battery is marked', async () => {
    await launchApp();
    expect(labelOf(control('Patio Door'))).toBe('Patio Door, Closed · Low battery');
  });

  test("the room's temperature is on its card, in the phone's unit", async () => {
    await launchApp({ before: ({ phone }) => (phone.unit = 'fahrenheit') });
    expect(card('Living Room')).toHaveTextContent(/69°/);
  });

  test("a shower's temperature is not the room's", async () => {
    await launchApp({
      rooms: { Bath: [device('thermostat', 'Shower', { currentTemp: 38 }, { heatsWater: true })] },
    });
    expect(labelOf(card('Bath'))).toBe('Bath');
  });
});

describe.each([
  ['offline', (world) => world.phone.setOnline(false), /You're offline/],
  ['revoked', (world) => world.gateway.setAccess('denied'), /Home access is off/],
])('while %s', (_, disconnect, banner) => {
  let world;
  beforeEach(async () => {
    world = await launchApp();
    await happen(() => disconnect(world));
  });

  test('a banner says so', () => {
    expect(screen.getByText(banner)).toBeVisible();
  });

  test('states show as last known', () => {
    expect([labelOf(control('Television')), security()]).toEqual([
      'Television, Last known, On',
      'Unknown',
    ]);
  });

  test('nothing is written or run', async () => {
    await tap('Television');
    await tap('Evening');
    expect([...world.calls('write'), ...world.calls('runScene')]).toEqual([]);
  });
});
