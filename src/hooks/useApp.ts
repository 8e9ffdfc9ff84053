import { createContext, use } from 'react';
import type { Services } from '../services/Services';
import type { Stores } from '../store/createStores';

interface App {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<App | null>(null);

function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('Render this inside AppContext.');
  return app;
}

export function useServices(): Services {
  return useApp().services;
}

export function useStores(): Stores {
  return useApp().stores;
}
