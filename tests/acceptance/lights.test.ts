import { screen } from '@testing-library/react-native';
import { drag, flip, goToRoom, launchApp, pass, slide, tap } from '../support/app';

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
