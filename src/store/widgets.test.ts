import { elapse, launchStores } from '../../tests/support/world';

async function launch(options) {
  const world = await launchStores(options);
  await elapse(2000);
  const { published } = world.widgets;
  const items = (kind) => published.findLast((snapshot) => snapshot.kind === kind).items;
  return { ...world, published, items };
}

test('locks are listed with those that need attention first', async () => {
  const { items } = await launch();
  expect(items('Locks')).toMatchObject([
    { label: 'Front Door', state: 'Unlocked', roomName: 'Entrance', isPrivate: true },
    { label: 'Back Door', state: 'Locked', roomName: 'Kitchen', isPrivate: true },
  ]);
});

test('without Pro, only usable rooms are listed', async () => {
  const { items } = await launch({ pro: false });
  expect(items('Locks')).toMatchObject([{ label: 'Front Door' }]);
});

test('a run of events is one write, of the widget that changed', async () => {
  const { gateway, idOf, published } = await launch();
  published.length = 0;
  for (const state of ['opening', 'open', 'closing'])
    gateway.change(idOf('Garage Door'), 'doorState', state);
  await elapse(10_000);
  expect(published).toMatchObject([{ kind: 'GarageDoors', items: [{ state: 'Closing' }] }]);
});

test('leaving the foreground writes all four at once', async () => {
  const { phone, published } = await launch();
  published.length = 0;
  phone.setPresence('background');
  expect(published).toHaveLength(4);
});

test('an age counts from when the device answered, not from the write', async () => {
  const answeredAt = Date.now();
  const { phone, items } = await launch();
  await elapse(600_000);
  phone.setPresence('background');
  expect(items('Locks')[0].confirmed.at).toBe(answeredAt);
});

test("HomeKit's cache never reaches a widget as a lock's state", async () => {
  const { items } = await launch({
    before: ({ when }) => when({ name: 'read' }, { latencyMs: Infinity }),
  });
  expect(items('Locks').map(({ state }) => state)).toEqual(['–', '–']);
});

test('an offline lock is stale at once', async () => {
  const { gateway, idOf, items } = await launch();
  gateway.setReachable(idOf('Back Door'), false);
  await elapse(2000);
  expect(items('Locks')[1].confirmed.staleAt).toBeLessThanOrEqual(Date.now());
});

test('a value that is only pending is not shown', async () => {
  const { app, device, phone, when, items } = await launch();
  await app.favorites.toggle(device('Television'));
  when({ name: 'write' }, { latencyMs: Infinity });
  void app.writes.change(device('Television').id, { power: false });
  phone.setPresence('background');
  expect(items('Favorites')).toMatchObject([{ state: 'On' }]);
});

test('revoked access empties every widget', async () => {
  const { gateway, published } = await launch();
  gateway.setAccess('denied');
  expect(published.slice(-4).map(({ items }) => items)).toEqual([[], [], [], []]);
});

test('a snapshot holds nothing that a property list cannot', async () => {
  const { published } = await launch();
  const withoutNulls = JSON.stringify(published, (_, value) => value ?? undefined);
  expect(published).toStrictEqual(JSON.parse(withoutNulls));
});
