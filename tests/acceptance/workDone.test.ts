import { screen } from '@testing-library/react-native';
import { cabin, demoHome } from '../../dev/demoHomes';
import { generateHome } from '../../dev/generateHome';
import {
  card,
  goToRoom,
  happen,
  holdPan,
  holdSlider,
  launchApp,
  longPress,
  pass,
  tap,
  tileNames,
} from '../support/app';
import { watchRedraws } from '../support/redraws';

// Speed, held by counting work. The times themselves belong to the benchmark.

const small = () => [generateHome({ accessories: 15, rooms: 4, seed: 3 })];
const large = () => [generateHome({ accessories: 1500, rooms: 100, seed: 3 })];
const silentDevices = ({ when }) => when({ name: 'read' }, { latencyMs: Infinity });

async function launchAtRest(options) {
  const world = await launchApp(options);
  await pass(3000);
  return world;
}

test('one event redraws one tile', async () => {
  const world = await launchAtRest();
  const redraws = watchRedraws();
  await happen(() => world.gateway.change(world.idOf('Television'), 'power', false));
  expect(redraws.tileIds()).toEqual([world.idOf('Television')]);
});

test('an event in a room that is not shown redraws nothing', async () => {
  const world = await launchAtRest();
  const redraws = watchRedraws();
  await happen(() => world.gateway.change(world.idOf('Island Pendants'), 'brightness', 10));
  expect(redraws.views()).toBe(0);
});

describe.each([
  ['a swipe', 'carousel', 'room-dial', 'translationX'],
  ['a spin', 'wheel', 'room-dial', 'translationX'],
  ['a panel drag', 'carousel', 'panel', 'translationY'],
])('%s', (_, navStyle, gesture, axis) => {
  let finger, redraws;
  beforeEach(async () => {
    await launchAtRest({ settings: { navStyle } });
    finger = await holdPan(gesture);
    redraws = watchRedraws();
  });

  test('redraws nothing from one frame to the next', async () => {
    for (const distance of [10, 20, 30]) await finger.move({ [axis]: -distance });
    expect(redraws.views()).toBe(0);
  });

  test('redraws no tile until it settles', async () => {
    for (const distance of [100, 200, 300]) await finger.move({ [axis]: -distance });
    expect(redraws.tileIds()).toEqual([]);
  });
});

test('a drag across a tile redraws only that tile', async () => {
  const world = await launchAtRest();
  const id = world.idOf('Floor Lamp');
  const finger = await holdPan(`dim ${id}`);
  const redraws = watchRedraws();
  await finger.move({ translationX: 40 });
  expect([redraws.tileIds(), redraws.outside(screen.getByTestId(`cell ${id}`))]).toEqual([[id], 0]);
});

test('a drag in the light sheet redraws no tile', async () => {
  await launchAtRest();
  await longPress('Floor Lamp');
  const redraws = watchRedraws();
  await holdSlider('Brightness').move(60);
  expect(redraws.tileIds()).toEqual([]);
});

test('of 100 rooms, only the cards near the screen are mounted', async () => {
  await launchApp({
    homes: large(),
    before: silentDevices,
    settings: { lastRoomId: 'home:Office 7' },
  });
  expect(screen.getAllByTestId('room-card')).toHaveLength(5);
});

test('cards are mounted two rooms ahead of the finger', async () => {
  await launchAtRest();
  const finger = await holdPan('room-dial');
  await finger.move({ translationX: -640 });
  expect(card('Office')).toBeOnTheScreen();
});

test("start-up makes the same queries and listings, whatever the home's size", async () => {
  async function work(homes) {
    const { database, gateway } = await launchApp({ homes, before: silentDevices });
    screen.unmount();
    return [
      database.statements.length,
      gateway.calls.filter(({ name }) => name.startsWith('list')).length,
    ];
  }
  expect(await work(large())).toEqual(await work(small()));
});

test('start-up waits for no device', async () => {
  await launchApp({ homes: small(), before: silentDevices });
  expect(tileNames()).toHaveLength(8);
});

test('leaving a screen leaves no timer or stream behind', async () => {
  const world = await launchAtRest();
  const timers = jest.getTimerCount();
  for (const button of ['Cameras', 'Doorbell', 'Back', 'Back']) await tap(button);
  await pass(500);
  expect([jest.getTimerCount(), world.gateway.streams.size]).toEqual([timers, 0]);
});

test('nothing more is asked of a home that was left', async () => {
  const world = await launchAtRest({
    homes: [demoHome(), cabin()],
    settings: { selectedHomeId: 'home' },
  });
  await goToRoom('Entrance');
  for (const button of ['Porch Light', 'Settings', 'Lake Cabin']) await tap(button);
  world.gateway.calls.length = 0;
  await pass(120_000);
  expect(world.gateway.calls).toEqual([]);
});

test('closing the app leaves no listener or timer behind', async () => {
  const world = await launchAtRest();
  await tap('Evening');
  screen.unmount();
  await pass(500);
  expect([world.gateway.listenerCount(), jest.getTimerCount()]).toEqual([0, 0]);
});
