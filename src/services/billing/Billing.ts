import type { Unsubscribe } from 'nanoevents';

/** What the store says of Pro. "None" is silence, which must never take Pro away. */
export type Ownership =
  { status: 'purchased'; transactionId: string } | { status: 'revoked' | 'none' };

export type BillingResult = Ownership | { status: 'cancelled' | 'pending' | 'error' };

export interface Billing {
  /** The localised price. Rejects when the store can't be reached. */
  getPrice: () => Promise<string>;
  buy: () => Promise<BillingResult>;
  /** May ask the user to sign in, so it is only for a tap. */
  restore: () => Promise<BillingResult>;
  /** Reports what the phone has on record, then every approval, refund or purchase elsewhere. */
  watch: (listener: (ownership: Ownership) => void) => Unsubscribe;
}
