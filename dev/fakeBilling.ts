import { createNanoEvents } from 'nanoevents';
import type { Billing, BillingResult, Ownership } from '../src/services/billing/Billing';
import { wait } from './wait';

export const PURCHASED = { status: 'purchased', transactionId: 'demo-1' } as const;

interface Script {
  ownership: Ownership;
  /** What the next purchases come to. Once it is empty, they succeed. */
  results: BillingResult[];
  reachable: boolean;
  latencyMs: number;
}

export interface FakeBilling extends Billing, Script {
  purchases: number;
  /** An approval, a refund or a purchase on another phone. */
  announce: (ownership: Ownership) => void;
}

export function createFakeBilling(script: Partial<Script> = {}): FakeBilling {
  const events = createNanoEvents<{ ownership: (ownership: Ownership) => void }>();

  const fake: FakeBilling = {
    ownership: { status: 'none' },
    results: [],
    reachable: true,
    latencyMs: 0,
    purchases: 0,
    ...script,
    async getPrice() {
      await wait(fake.latencyMs);
      if (!fake.reachable) throw new Error('The store is unreachable.');
      return '$4.99';
    },
    async buy() {
      fake.purchases++;
      await wait(fake.latencyMs);
      if (!fake.reachable) return { status: 'error' };
      const result = fake.results.shift() ?? PURCHASED;
      if (result.status === 'purchased') fake.ownership = result;
      return result;
    },
    async restore() {
      await wait(fake.latencyMs);
      return fake.reachable ? fake.ownership : { status: 'error' };
    },
    watch(listener) {
      if (fake.reachable) listener(fake.ownership);
      return events.on('ownership', listener);
    },
    announce(ownership) {
      fake.ownership = ownership;
      events.emit('ownership', ownership);
    },
  };
  return fake;
}
