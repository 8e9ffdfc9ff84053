import type { Unsubscribe } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand';
import { LINK_PREFIX } from '../domain/links';
import { ignore } from '../services/ignore';
import type { Services } from '../services/Services';

/** Holds a link until the home is open. */
export interface LinkStore extends StoreApi<{ url: string | null }> {
  start: () => Unsubscribe;
  /** Hands the waiting link over, once. */
  take: () => string | null;
}

export function createLinkStore({ phone }: Services): LinkStore {
  const store = createStore<{ url: string | null }>(() => ({ url: null }));

  function receive(url: string | null): void {
    if (url?.toLowerCase().startsWith(LINK_PREFIX)) store.setState({ url });
  }

  return {
    ...store,
    start() {
      phone.launchLink().then(receive, ignore);
      return phone.onLink(receive);
    },
    take() {
      const { url } = store.getState();
      store.setState({ url: null });
      return url;
    },
  };
}
