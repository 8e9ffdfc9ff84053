import { screen } from '@testing-library/react-native';
import { device } from '../../dev/buildHome';
import {
  card,
  control,
  controls,
  drag,
  flip,
  goToRoom,
  happen,
  holdSlider,
  labelOf,
  launchApp,
  longPress,
  pass,
  security,
  slide,
  tap,
  voiceOver,
} from '../support/app';

const powers = (world) =>
  Object.fromEntries(
    world.gateway.homes[0].accessories.map(({ name, values }) => [name, values.power]),
  );
const thingsOn = (world) => Object.keys(powers(world)).filter((name) => powers(world)[name]);

describe('gestures, counted from Rooms', () => {
  test('one drag dims a lamp in this room', async () => {
    const world = await launchApp();
    await drag(`dim ${world.idOf('Floor Lamp')}`, { translationX: 85 });
    expect(world.written()).toEqual([['brightness', 70]]);
  });

  test("one drag dims this room's lights that are on", async () => {
    const world = await launchApp();
    await slide('Room lights brightness', 15);
    expect(
      ['Ceiling Light', 'Floor Lamp', 'Reading Lamp'].map(
        (name) => world.device(name).values.brightness,
      ),
    ).toEqual([15, 15, 40]);
  });

  test("one tap switches this room's lights off", async () => {
    const world = await launchApp();
    await flip('Room lights', false);
    expect(powers(world)).toMatchObject({
      'Ceiling Light': false,
      'Floor Lamp': false,
      Television: true,
      'Hall Light': true,
    });
  });

  test('two taps switch a lamp in another room', async () => {
    const world = await launchApp();
    await goToRoom('Kitchen');
    await tap('Under Cabinet');
    expect(world.device('Under Cabinet').values.power).toBe(true);
  });

  test('two taps turn every light off, and nothing else', async () => {
    const world = await launchApp();
    await tap('Active');
    await tap('All lights off');
    expect(thingsOn(world)).toEqual(['Television', 'Air Purifier']);
  });

  test('one more tap restores exactly the lights that were on', async () => {
    const world = await launchApp();
    const before = powers(world);
    await tap('Active');
    await tap('All lights off');
    await tap('Undo');
    expect(powers(world)).toEqual(before);
  });
});

describe('lights together', () => {
  test('with every light off, the dimmer raises them all', async () => {
    await launchApp();
    await flip('Room lights', false);
    await slide('Room lights brightness', 30);
    expect(screen.getAllByRole('switch', { name: /, 30 %$/ })).toHaveLength(3);
  });

  test('a room with one light has no room dimmer', async () => {
    await launchApp();
    await goToRoom('Office');
    expect(screen.queryByLabelText('Room lights')).toBeNull();
  });

  async function launchWithHiddenLamp() {
    const world = await launchApp();
    for (const button of ['Edit', 'Hide Floor Lamp', 'Done']) await tap(button);
    return world;
  }

  test('the room switch leaves a hidden light alone', async () => {
    const world = await launchWithHiddenLamp();
    await flip('Room lights', false);
    expect(powers(world)).toMatchObject({ 'Ceiling Light': false, 'Floor Lamp': true });
  });

  test('All lights off leaves a hidden light alone', async () => {
    const world = await launchWithHiddenLamp();
    await tap('Active');
    await tap('All lights off');
    expect(thingsOn(world)).toEqual(['Floor Lamp', 'Television', 'Air Purifier']);
  });

  test('lights that fail are named in one message, and the rest still go off', async () => {
    const world = await launchApp();
    for (const name of ['Floor Lamp', 'Hall Light']) world.device(name).reachable = false;
    await tap('Active');
    await tap('All lights off');
    await pass(2500);
    expect(
      screen.getByText("Couldn't reach Floor Lamp, Hall Light — try again."),
    ).toBeOnTheScreen();
    expect(thingsOn(world)).toEqual(['Floor Lamp', 'Television', 'Hall Light', 'Air Purifier']);
  });
});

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

describe('scenes', () => {
  const sceneNames = () => screen.getAllByHintText('Runs the scene').map(labelOf);

  test('those that touch the room come first', async () => {
    await launchApp();
    await goToRoom('Kitchen');
    expect(sceneNames()).toEqual(['Lock Up', 'Evening', 'Film', 'Arrive']);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('one that unlocks asks first; agreeing is %s, so it runs %d times', async (agrees, runs) => {
    const world = await launchApp();
    world.phone.agrees = agrees;
    await tap('Arrive');
    expect(world.phone.questions).toMatchObject([{ title: 'Run Arrive?' }]);
    expect(world.calls('runScene')).toHaveLength(runs);
  });

  test('one that fails is not retried', async () => {
    const world = await launchApp();
    world.when({ name: 'runScene' }, { failure: 'noAnswer' });
    await tap('Evening');
    await pass(5000);
    expect(screen.getByText("Couldn't run Evening — try again.")).toBeOnTheScreen();
    expect(world.calls('runScene')).toHaveLength(1);
  });

  test('one that partly failed says so', async () => {
    const world = await launchApp();
    world.device('Floor Lamp').reachable = false;
    await tap('Evening');
    expect(screen.getByText(/^Only part of Evening ran/)).toBeOnTheScreen();
  });

  test('a pinned scene runs from Favorites', async () => {
    await launchApp();
    await longPress('Evening');
    for (const button of ['Favorites', 'Evening', 'Back']) await tap(button);
    expect(controls('Ceiling Light, 35 %')).toHaveLength(1);
  });
});
