import { buildHome } from '../../dev/buildHome';
import { demoHome } from '../../dev/demoHomes';
import { createFakeHomeGateway } from '../../dev/fakeHomeGateway';
import { createFakeServices } from '../../dev/node/fakeServices';
import { launchHeadless } from '../../dev/node/headlessApp';
import { seedStorage } from '../../dev/seedStorage';

/**
 * Everything around the app. By default: the demo home, and a returning user who owns Pro.
 * `rooms` is short for a home of just those rooms; `before` runs before the app launches.
 */
export async function createWorld({
  rooms,
  scenes,
  homes = [rooms ? buildHome('Test Home', rooms, scenes) : demoHome()],
  gateway = createFakeHomeGateway({ homes }),
  freshInstall = false,
  pro = true,
  settings,
  before,
} = {}) {
  const services = await createFakeServices(gateway);
  if (!freshInstall) await seedStorage(services.storage, { pro, settings });

  const device = (name) =>
    homes.flatMap((home) => home.accessories).find((one) => one.name === name);
  const calls = (name) => gateway.calls.filter((call) => call.name === name);
  const world = {
    ...services,
    device,
    calls,
    idOf: (name) => device(name).id,
    written: () => calls('write').map(({ type, value }) => [type, value]),
    /** Sets how the calls that match `pattern` go. */
    when(pattern, behaviour) {
      const otherwise = gateway.behave;
      const matches = (call) =>
        Object.entries(pattern).every(([key, value]) => call[key] === value);
      gateway.behave = (call) => (matches(call) ? behaviour : otherwise(call));
    },
  };
  await before?.(world);
  return world;
}

export const elapse = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The app's stores without its screens, with the first reads done. */
export async function launchStores(options) {
  const world = await createWorld(options);
  const app = await launchHeadless(world);
  await elapse();
  return { ...world, app, live: (name) => app.accessories.get(world.idOf(name)) };
}
