import { screen } from '@testing-library/react-native';
import { generateHome } from '../../dev/generateHome';
import {
  adjustable,
  card,
  control,
  drag,
  goToRoom,
  inside,
  labelOf,
  launchApp,
  longPress,
  pass,
  relaunch,
  setWindow,
  shownRoom,
  tap,
  title,
  voiceOver,
} from '../support/app';

const wheelStop = (name) =>
  screen.getAllByTestId('wheel-stop').find((stop) => labelOf(stop).startsWith(name));

describe.each([
  { navStyle: 'carousel', oneRoom: { translationX: -250 }, button: card },
  { navStyle: 'wheel', oneRoom: { translationX: -80 }, button: wheelStop },
  {
    navStyle: 'sideButtons',
    oneRoom: { translationY: -220 },
    button: (name) => control(name, inside('room-rail')),
  },
])('the $navStyle', ({ navStyle, oneRoom, button }) => {
  const settings = { navStyle };

  test('goes to the next room on a drag', async () => {
    await launchApp({ settings });
    await drag('room-dial', oneRoom);
    expect(shownRoom()).toBe('Entrance');
  });

  test('goes to a room on a tap', async () => {
    await launchApp({ settings });
    await tap(button('Entrance'));
    expect(shownRoom()).toBe('Entrance');
  });

  test('is adjustable with VoiceOver', async () => {
    await launchApp({ settings });
    await voiceOver(adjustable('Room'), 'increment');
    expect(adjustable('Room')).toHaveAccessibilityValue({ text: 'Entrance, 2 of 6' });
  });

  test.each([
    [1, 'Lounge'],
    [2, 'Kitchen 1'],
    [100, 'Bedroom 1'],
  ])('unfolded, with %d rooms, ends two drags on %s', async (rooms, expected) => {
    const homes = [generateHome({ accessories: 20, rooms, seed: 1 })];
    await launchApp({ settings, homes, window: { width: 951, height: 669 } });
    await drag('room-dial', oneRoom);
    await drag('room-dial', oneRoom);
    expect(shownRoom()).toBe(expected);
  });

  test('opens Upgrade on a tap past the free limit', async () => {
    await launchApp({ settings, pro: false });
    await tap(button('Kitchen'));
    expect(title()).toBe('Upgrade');
  });

  test('opens nothing on a drag past the free limit', async () => {
    await launchApp({ settings, pro: false });
    await drag('room-dial', oneRoom);
    await drag('room-dial', oneRoom);
    expect([title(), shownRoom()]).toEqual(['Maple House', 'Kitchen']);
  });
});

test('a short drag snaps the carousel back', async () => {
  await launchApp();
  await drag('room-dial', { translationX: -60 });
  expect(shownRoom()).toBe('Living Room');
});

test('a flick moves the carousel one room, however hard', async () => {
  await launchApp();
  await drag('room-dial', { translationX: -60, velocityX: -9000 });
  expect(shownRoom()).toBe('Entrance');
});

test('the wheel coasts, with a tick for each room passed', async () => {
  const world = await launchApp({ settings: { navStyle: 'wheel' } });
  await drag('room-dial', { translationX: -20, velocityX: -1100 });
  expect(shownRoom()).toBe('Office');
  expect(world.phone.haptics).toEqual(['tick', 'tick', 'tick', 'tick']);
});

test('the style chosen in Settings is kept', async () => {
  const world = await launchApp();
  await tap('Settings');
  await tap('Side buttons');
  await relaunch(world);
  expect(screen.getByTestId('room-rail')).toBeVisible();
});

test('with names hidden, VoiceOver still reads them', async () => {
  await launchApp({ settings: { showRoomNames: false } });
  expect(adjustable('Room')).toHaveAccessibilityValue({ text: 'Living Room, 1 of 6' });
});

describe('the panel', () => {
  test('expands on a drag up', async () => {
    await launchApp();
    await drag('panel', { translationY: -200 });
    expect(control('Retract controls')).toBeExpanded();
  });

  test('falls back from a short drag', async () => {
    await launchApp();
    await drag('panel', { translationY: -40 });
    expect(control('Expand controls')).toBeCollapsed();
  });

  test("is revealed by a tap on the room's card", async () => {
    await launchApp();
    await tap(card('Living Room'));
    expect(control('Retract controls')).toBeExpanded();
  });

  test('stays where a tap on its handle left it', async () => {
    const world = await launchApp();
    await tap('Expand controls');
    await relaunch(world);
    expect(control('Retract controls')).toBeExpanded();
  });
});

describe('unfolding', () => {
  const unfold = () => setWindow({ width: 951, height: 669 });

  test('keeps an open sheet', async () => {
    await launchApp();
    await longPress('Floor Lamp');
    await unfold();
    expect(title()).toBe('Floor Lamp');
  });

  test('keeps a pending write', async () => {
    const world = await launchApp();
    await goToRoom('Living Room');
    await tap('Raise Thermostat target');
    await unfold();
    await pass(300);
    expect(world.written()).toEqual([['targetTemp', 21.5]]);
  });
});
