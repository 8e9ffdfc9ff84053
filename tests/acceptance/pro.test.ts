import { fireEvent, screen } from '@testing-library/react-native';
import { PURCHASED } from '../../dev/fakeBilling';
import { formatLink } from '../../src/domain/links';
import {
  control,
  goToRoom,
  happen,
  inside,
  labelOf,
  launchApp,
  longPress,
  pass,
  shownRoom,
  tap,
  title,
  type,
} from '../support/app';

const isKitchenLocked = () =>
  labelOf(control('Kitchen', inside('room-pills'))).includes('Needs Pro');

async function openUpgrade(script = {}) {
  const world = await launchApp({ pro: false });
  Object.assign(world.billing, script);
  await goToRoom('Kitchen');
  return world;
}

describe('Upgrade', () => {
  test("lists the user's own locked rooms", async () => {
    await openUpgrade();
    expect(screen.getAllByText(/^(Living Room|Kitchen|Bedroom|Office|Garden)$/)).toHaveLength(4);
  });

  test('a purchase returns to the room that was tapped', async () => {
    await openUpgrade();
    await tap('Buy for $4.99');
    expect(shownRoom()).toBe('Kitchen');
  });

  test('a cancelled purchase returns to the screen before, and says so', async () => {
    await openUpgrade({ results: [{ status: 'cancelled' }] });
    await tap('Buy for $4.99');
    expect(shownRoom()).toBe('Living Room');
    expect(screen.getByText(/^Purchase cancelled/)).toBeOnTheScreen();
  });

  test.each([
    ['pending', /^Waiting for approval/],
    ['error', /didn't go through/],
  ])('a purchase that ends as %s says so', async (status, message) => {
    await openUpgrade({ results: [{ status }] });
    await tap('Buy for $4.99');
    expect(screen.getByText(message)).toBeVisible();
  });

  test('an approval that comes later unlocks the rooms', async () => {
    const world = await openUpgrade({ results: [{ status: 'pending' }] });
    await tap('Buy for $4.99');
    await tap('Close');
    await happen(() => world.billing.announce(PURCHASED));
    expect(isKitchenLocked()).toBe(false);
  });

  test('an unreachable store offers a retry', async () => {
    const world = await openUpgrade({ reachable: false });
    world.billing.reachable = true;
    await tap('Retry');
    expect(control('Buy for $4.99')).toBeEnabled();
  });

  test('a double tap buys once', async () => {
    const world = await openUpgrade();
    const buy = control('Buy for $4.99');
    await happen(() => [buy, buy].forEach((button) => fireEvent.press(button)));
    expect(world.billing.purchases).toBe(1);
  });
});

test.each([
  [{ ownership: PURCHASED }, 'Your purchase is restored.'],
  [{}, 'This Apple Account has no purchase to restore.'],
  [{ reachable: false }, "Couldn't reach the App Store — try again."],
])('restoring with %j says "%s"', async (script, message) => {
  const world = await launchApp({ pro: false });
  Object.assign(world.billing, script);
  await tap('Settings');
  await tap('Restore purchase');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['none', false],
  ['revoked', true],
])('when the store reports %s, locked is %s', async (status, locked) => {
  const world = await launchApp();
  await happen(() => world.billing.announce({ status }));
  expect(isKitchenLocked()).toBe(locked);
});

describe('past the free limit', () => {
  let world;
  beforeEach(async () => {
    world = await launchApp();
    await goToRoom('Kitchen');
    await longPress('Coffee Maker');
    await happen(() => world.billing.announce({ status: 'revoked' }), 100);
  });

  test.each([
    ['the panel', ['Coffee Maker']],
    ['Favorites', ['Favorites', 'Coffee Maker']],
    ['a room result', ['Search', 'Kitchen']],
    ['the Active list', ['Active', 'Island Pendants']],
    ['the Security list', ['Security', 'Back Door']],
    ['the camera wall', ['Cameras', 'Garden Camera']],
  ])('a tap in %s opens Upgrade and writes nothing', async (_, buttons) => {
    for (const button of buttons) await tap(button);
    expect(title()).toBe('Upgrade');
    expect(world.written()).toEqual([]);
  });

  test('an accessory result opens Upgrade', async () => {
    await tap('Search');
    await type('coffee');
    await tap('Coffee Maker');
    expect(title()).toBe('Upgrade');
  });

  test('a link opens Upgrade', async () => {
    await happen(() =>
      world.phone.openLink(formatLink({ to: 'control', id: world.idOf('Coffee Maker') })),
    );
    expect(title()).toBe('Upgrade');
  });

  test("a lock's state still shows", () => {
    expect(control('Back Door')).toHaveTextContent(/Locked/);
  });

  test("a camera's picture is neither shown nor fetched", async () => {
    await tap('Cameras');
    await pass(100);
    expect(world.calls('snapshot').map(({ id }) => id)).toEqual([world.idOf('Doorbell')]);
    expect(screen.queryByTestId('snapshot Garden Camera')).toBeNull();
  });
});
