import type { Services } from '../../src/services/Services';
import { createStores, type Stores } from '../../src/store/createStores';
import { createLaunchStore } from '../../src/store/launch';

/** Launches the app without its screens, and resolves once the home is open. */
export async function launchHeadless(services: Services): Promise<Stores & { stop: () => void }> {
  const stores = createStores(services);
  const launch = createLaunchStore(services, stores);
  const isOpen = new Promise<void>((resolve) =>
    stores.discovery.subscribe(({ phase }) => phase === 'ready' && resolve()),
  );
  await launch.start();
  if (stores.discovery.getState().phase === 'welcome') stores.discovery.find();
  await isOpen;
  return { ...stores, stop: launch.stop };
}
