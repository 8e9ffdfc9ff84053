import type { Unsubscribe } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand';
import { NO_ENTITLEMENT, type Entitlement } from '../domain/settings';
import { t } from '../i18n';
import type { BillingResult } from '../services/billing/Billing';
import type { Services } from '../services/Services';
import type { ToastStore } from './toasts';

interface Pro extends Entitlement {
  price: { status: 'loading' | 'unreachable' } | { status: 'known'; text: string };
  busy: 'buying' | 'restoring' | null;
}

export type BillingOutcome = BillingResult['status'];

export interface ProStore extends StoreApi<Pro> {
  /** Starts from the cached entitlement, and follows the store from then on. */
  start: (cached: Entitlement) => Unsubscribe;
  loadPrice: () => Promise<void>;
  /** Resolves to null while another request is under way. */
  buy: () => Promise<BillingOutcome | null>;
  restore: () => Promise<void>;
}

export function createProStore({ billing, storage }: Services, toasts: ToastStore): ProStore {
  const store = createStore<Pro>(() => ({
    ...NO_ENTITLEMENT,
    price: { status: 'loading' },
    busy: null,
  }));

  function save(transactionId: string | null): void {
    const proUnlocked = transactionId !== null;
    if (proUnlocked === store.getState().proUnlocked) return;
    const entitlement = { proUnlocked, transactionId, verifiedAt: new Date().toISOString() };
    store.setState(entitlement);
    if (proUnlocked) toasts.show('success', t('pro.unlocked'));
    storage.saveEntitlement(entitlement).catch(() => toasts.show('error', t('storage.saveFailed')));
  }

  function apply(result: BillingResult): void {
    if (result.status === 'purchased') save(result.transactionId);
    if (result.status === 'revoked') save(null);
  }

  async function request(
    busy: Pro['busy'],
    call: () => Promise<BillingResult>,
  ): Promise<BillingOutcome | null> {
    if (store.getState().busy) return null;
    store.setState({ busy });
    const result = await call();
    store.setState({ busy: null });
    apply(result);
    return result.status;
  }

  return {
    ...store,
    start(cached) {
      store.setState(cached);
      return billing.watch(apply);
    },
    async loadPrice() {
      store.setState({ price: { status: 'loading' } });
      try {
        store.setState({ price: { status: 'known', text: await billing.getPrice() } });
      } catch {
        store.setState({ price: { status: 'unreachable' } });
      }
    },
    buy: () => request('buying', billing.buy),
    async restore() {
      const outcome = await request('restoring', billing.restore);
      if (outcome === 'purchased') toasts.show('success', t('pro.restored'));
      if (outcome === 'none' || outcome === 'revoked')
        toasts.show('info', t('pro.nothingToRestore'));
      // StoreKit also reports a missing network as a cancelled sign-in.
      if (outcome === 'cancelled') toasts.show('info', t('pro.restoreCancelled'));
      if (outcome === 'error') toasts.show('error', t('pro.unreachable'));
    },
  };
}
