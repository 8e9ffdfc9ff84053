import { device } from '../../dev/buildHome';
import { elapse, launchStores } from '../../tests/support/world';
import { valueOf } from '../domain/accessory';
import { lampColorOf } from '../domain/lights';

async function launch(behaviour = {}) {
  const world = await launchStores();
  world.when({ name: 'write' }, behaviour);
  return {
    ...world,
    brightness: () => valueOf(world.live('Floor Lamp'), 'brightness'),
    async set(change, name = 'Floor Lamp') {
      void world.app.writes.change(world.idOf(name), change);
      await elapse();
    },
  };
}

test('one write is in flight, and only the newest waits', async () => {
  const { set, written } = await launch({ latencyMs: 500 });
  for (const brightness of [30, 40, 50]) await set({ brightness });
  expect(written()).toEqual([['brightness', 30]]);
  await elapse(1000);
  expect(written()).toEqual([
    ['brightness', 30],
    ['brightness', 50],
  ]);
});

test('a failed write is retried once, after 2 seconds', async () => {
  const { set, written } = await launch({ failure: 'noAnswer' });
  await set({ brightness: 30 });
  await elapse(1999);
  expect(written()).toHaveLength(1);
  await elapse(60_000);
  expect(written()).toHaveLength(2);
});

test('an overtaken write is not retried', async () => {
  const { set, when, written } = await launch();
  when({ value: 30 }, { failure: 'refused' });
  await set({ brightness: 30 });
  await set({ brightness: 40 });
  await elapse(5000);
  expect(written()).toEqual([
    ['brightness', 30],
    ['brightness', 40],
  ]);
});

test('a failure reverts to what the device last confirmed', async () => {
  const { set, gateway, idOf, brightness } = await launch({ failure: 'refused' });
  await set({ brightness: 90 });
  gateway.change(idOf('Floor Lamp'), 'brightness', 55);
  expect(brightness()).toBe(90);
  await elapse(2000);
  expect(brightness()).toBe(55);
});

test('a write that succeeds after its deadline still corrects the tile', async () => {
  const { set, brightness } = await launch({ latencyMs: 25_000 });
  await set({ brightness: 90 });
  await elapse(24_000);
  expect(brightness()).toBe(20);
  await elapse(1000);
  expect(brightness()).toBe(90);
});

test('raising the brightness of a lamp that is off turns it on', async () => {
  const { set, written } = await launch();
  await set({ brightness: 60 }, 'Reading Lamp');
  expect(written()).toEqual([
    ['brightness', 60],
    ['power', true],
  ]);
});

test("an offline device's controls still try", async () => {
  const { set, written } = await launch();
  await set({ power: true }, 'Porch Light');
  expect(written()).toEqual([['power', true]]);
});

test.each([{ currentTemp: 25 }, { targetTemp: NaN }, { hvacMode: 'dry' }])(
  '%j is not written',
  async (change) => {
    const { set, written } = await launch();
    await set(change, 'Thermostat');
    expect(written()).toEqual([]);
  },
);

test('a change from elsewhere during a fade shows once the fade is over', async () => {
  const { set, gateway, idOf, brightness } = await launch();
  await set({ brightness: 70 });
  gateway.change(idOf('Floor Lamp'), 'brightness', 10);
  await elapse(2000);
  expect(brightness()).toBe(10);
});

test('many lights show as off at once, and are written a few at a time', async () => {
  const lamps = Array.from({ length: 20 }, () => device('light', 'Lamp', { power: true }));
  const { app, when, written } = await launchStores({ rooms: { Hall: lamps } });
  when({ name: 'write' }, { latencyMs: 100 });
  app.lights.allOff();
  await elapse();
  expect([app.status.getState().active, written().length]).toEqual([0, 4]);
  await elapse(500);
  expect(written()).toHaveLength(20);
});

test('a lamp that was given a white shows it, whatever hue it still reports', async () => {
  const { set, live } = await launch();
  await set({ colorTemp: 370 });
  expect(lampColorOf(live('Floor Lamp'))).toEqual({ colorTemp: 370 });
});

test('a lamp that was given a colour keeps it when its white resets', async () => {
  const { set, gateway, idOf, live } = await launch();
  await set({ hue: 120, saturation: 100 });
  gateway.change(idOf('Floor Lamp'), 'colorTemp', 153);
  expect(lampColorOf(live('Floor Lamp'))).toEqual({ hue: 120, saturation: 100 });
});

test('a success that spans a spell in the background does not hide a change made meanwhile', async () => {
  const { set, when, phone, device: real, live } = await launch({ replyMs: 3000 });
  when({ name: 'read' }, { replyMs: 4000 });
  await set({ power: false });
  phone.setPresence('background');
  real('Floor Lamp').values = { ...real('Floor Lamp').values, power: true };
  phone.setPresence('active');
  await elapse(20_000);
  expect(live('Floor Lamp').values.power).toBe(true);
});
