import { device } from '../../dev/buildHome';
import { elapse, launchStores } from '../../tests/support/world';

const plug = (name, more) => device('outlet', name, { power: true }, more);
const lock = (name) => device('lock', name, { lockState: 'locked', lowBattery: false });
const readIds = (world) => [...new Set(world.calls('read').map(({ id }) => id))];

test('locks are read first, then the visible room, the rest and the unreachable', async () => {
  const world = await launchStores({
    rooms: {
      Hall: [plug('Dead', { reachable: false }), plug('Rest')],
      Den: [plug('Visible')],
      Shed: [lock('Lock')],
    },
    settings: { lastRoomId: 'home:Den' },
  });
  expect(readIds(world)).toEqual(['Lock', 'Visible', 'Rest', 'Dead'].map(world.idOf));
});

test('slow devices give up their places in the queue', async () => {
  const world = await launchStores({
    rooms: { Hall: [...['A', 'B', 'C', 'D'].map(lock), plug('Plug')] },
    before: ({ when }) => when({ type: 'lockState' }, { latencyMs: Infinity }),
  });
  expect(readIds(world)).toHaveLength(4);
  await elapse(1000);
  expect(readIds(world)).toContain(world.idOf('Plug'));
});

test('a bridged device that gives no answer is offline until it answers again', async () => {
  const world = await launchStores({
    rooms: { Hall: [plug('Bulb')] },
    before: ({ when }) => when({ name: 'read' }, { failure: 'noAnswer' }),
  });
  expect(world.live('Bulb')).toMatchObject({ reachable: false, values: { power: true } });
  world.when({ name: 'read' }, {});
  await elapse(30_000);
  expect(world.live('Bulb').reachable).toBe(true);
});

test('a lock that answers only for its battery is unknown', async () => {
  const world = await launchStores({
    rooms: { Hall: [lock('Lock')] },
    before: ({ when }) => when({ type: 'lockState' }, { failure: 'noAnswer' }),
  });
  expect(world.live('Lock').values.lockState).toBeNull();
});

test('a slow answer does not undo a later event', async () => {
  const world = await launchStores({
    rooms: { Hall: [lock('Lock')] },
    before: ({ when }) => when({ name: 'read' }, { replyMs: 500 }),
  });
  world.gateway.change(world.idOf('Lock'), 'lockState', 'unlocked');
  await elapse(500);
  expect(world.live('Lock').values.lockState).toBe('unlocked');
});

test('a denial that arrives after access is back is not believed', async () => {
  const world = await launchStores({
    before: ({ when }) => when({ name: 'read' }, { latencyMs: 500, failure: 'denied' }),
  });
  await elapse(500);
  expect(world.app.environment.getState().access).toBe('granted');
});

test('a camera that came back while the app was away is online again', async () => {
  const world = await launchStores({
    rooms: { Hall: [device('camera', 'Camera', {}, { reachable: false })] },
  });
  world.phone.setPresence('background');
  world.device('Camera').reachable = true;
  world.phone.setPresence('active');
  await elapse(1000);
  expect(world.live('Camera').reachable).toBe(true);
});
