import { screen } from '@testing-library/react-native';
import { formatLink } from '../../src/domain/links';
import { happen, launchApp, shownRoom, title } from '../support/app';

const settings = { linkKey: 'own-key' };
const scene = (name, key) => formatLink({ to: 'scene', id: `home:scene:${name}`, key });

const cold = (url) => launchApp({ settings, before: ({ phone }) => (phone.launchedWith = url) });

async function warm(url) {
  const world = await launchApp({ settings });
  await happen(() => world.phone.setPresence('background'));
  await happen(() => world.phone.openLink(url));
  await happen(() => world.phone.setPresence('active'), 500);
  return world;
}

describe.each([
  ['cold', cold],
  ['warm', warm],
])('from a %s start', (_, open) => {
  test('a control link opens its room', async () => {
    await open(formatLink({ to: 'control', id: 'home:Kitchen:3' }));
    expect(shownRoom()).toBe('Kitchen');
  });

  test('the security link opens the list', async () => {
    await open('roomfold://security');
    expect(title()).toBe('Security');
  });

  test("a scene link with this install's key runs once, unasked", async () => {
    const world = await open(scene('Evening', 'own-key'));
    await happen(() => world.phone.setPresence('background'));
    await happen(() => world.phone.setPresence('active'), 1000);
    expect(world.calls('runScene')).toHaveLength(1);
    expect(world.phone.questions).toEqual([]);
  });

  test.each([null, 'guess'])('a scene link with the key %s asks first', async (key) => {
    const world = await open(scene('Evening', key));
    expect(world.phone.questions).toMatchObject([
      { message: expect.stringMatching(/outside Roomfold/) },
    ]);
  });

  test('a scene that unlocks asks even with the key', async () => {
    const world = await open(scene('Arrive', 'own-key'));
    expect(world.phone.questions).toMatchObject([
      { message: expect.stringMatching(/unlocks a lock/) },
    ]);
  });

  test.each([
    ['roomfold://control/gone', /That control isn't in this home/],
    ['roomfold://scene/gone?key=own-key', /That scene isn't in this home/],
    ['roomfold://control/%E0%A4%A', /can't open that link/],
    ['roomfold://unlock', /can't open that link/],
  ])('%s gets a message', async (url, message) => {
    await open(url);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

test('a scene that was made to unlock while the app was away asks first', async () => {
  const world = await launchApp({ settings });
  world.gateway.homes[0].scenes[0].lowersSecurity = true;
  await happen(() => world.phone.openLink(scene('Evening', 'own-key')));
  expect(world.phone.questions).toHaveLength(1);
});
