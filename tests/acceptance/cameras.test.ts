import { screen } from '@testing-library/react-native';
import { goToRoom, happen, launchApp, pass, tap } from '../support/app';

async function openDoorbell({ stream = {}, snapshot = {} } = {}) {
  const world = await launchApp();
  world.when({ name: 'cameraStream' }, stream);
  world.when({ name: 'snapshot' }, snapshot);
  await goToRoom('Entrance');
  await tap('Doorbell');
  return world;
}

const shown = () =>
  screen.getAllByText(/^(Live$|Snapshot|Camera unavailable)/).map(({ props }) => props.children);

test('a dated snapshot shows at once, and then the live stream', async () => {
  await openDoorbell({ stream: { latencyMs: 4000 } });
  await pass(3000);
  expect(shown()).toEqual(['Snapshot · 3 seconds ago']);
  await pass(1000);
  expect(shown()).toEqual(['Live']);
  expect(screen.getByTestId('stream Doorbell')).toBeVisible();
});

test('with no stream it stays on the snapshot', async () => {
  await openDoorbell({ stream: { failure: 'noAnswer' } });
  await pass(15_000);
  expect(shown()).toEqual([expect.stringMatching(/^Snapshot/)]);
});

test('a stream that ends stops passing for live', async () => {
  const world = await openDoorbell();
  await happen(world.gateway.streams.get(world.idOf('Doorbell')));
  expect(shown()).toEqual([expect.stringMatching(/^Snapshot/)]);
});

test('with neither after 10 seconds the camera is unavailable', async () => {
  await openDoorbell({ stream: { latencyMs: Infinity }, snapshot: { latencyMs: Infinity } });
  await pass(9000);
  expect(screen.getByText('Connecting…')).toBeVisible();
  await pass(1000);
  expect(shown()).toEqual(['Camera unavailable']);
});

test('Retry tries the camera again', async () => {
  const world = await openDoorbell({
    stream: { failure: 'noAnswer' },
    snapshot: { failure: 'noAnswer' },
  });
  world.gateway.behave = () => ({});
  await tap('Retry');
  expect(shown()).toEqual(['Live']);
});

test('the stream stops on leaving', async () => {
  const world = await openDoorbell();
  await tap('Back');
  expect(world.gateway.streams.size).toBe(0);
});

test('the stream stops in the background and resumes after it', async () => {
  const world = await openDoorbell();
  await happen(() => world.phone.setPresence('background'));
  expect(world.gateway.streams.size).toBe(0);
  await happen(() => world.phone.setPresence('active'));
  expect(world.gateway.streams.size).toBe(1);
});

test('one tap from Rooms shows a dated snapshot of every camera', async () => {
  await launchApp();
  await tap('Cameras');
  expect(screen.getAllByTestId(/^snapshot /)).toHaveLength(2);
  expect(shown()).toHaveLength(2);
});

test('the wall refreshes only while it is visible', async () => {
  const world = await launchApp();
  await tap('Cameras');
  await pass(10_000);
  expect(world.calls('snapshot')).toHaveLength(4);
  await happen(() => world.phone.setPresence('background'), 60_000);
  expect(world.calls('snapshot')).toHaveLength(4);
});
