import { screen } from '@testing-library/react-native';
import { controls, goToRoom, labelOf, launchApp, longPress, pass, tap } from '../support/app';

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
