import { ignore } from '../ignore';
import type { Billing, Ownership } from './Billing';
import type { NativeStore, NativeTransaction } from './NativeStore';

export const PRO_PRODUCT_ID = 'app.roomfold.pro';

function toOwnership(transaction: NativeTransaction | null): Ownership {
  if (!transaction) return { status: 'none' };
  if (transaction.revoked) return { status: 'revoked' };
  return { status: 'purchased', transactionId: transaction.id };
}

export function createStoreKitBilling(native: NativeStore): Billing {
  const latest = async (): Promise<Ownership> =>
    toOwnership(await native.latestTransaction(PRO_PRODUCT_ID));

  return {
    getPrice: () => native.price(PRO_PRODUCT_ID),

    async buy() {
      try {
        const result = await native.purchase(PRO_PRODUCT_ID);
        if (result.status === 'verified') return toOwnership(result.transaction);
        return { status: result.status === 'unverified' ? 'error' : result.status };
      } catch {
        return { status: 'error' };
      }
    },

    async restore() {
      try {
        return (await native.sync()) ? await latest() : { status: 'cancelled' };
      } catch {
        return { status: 'error' };
      }
    },

    watch(listener) {
      // An update may be the refund of an earlier purchase, so only the latest transaction counts.
      const report = (): void => void latest().then(listener, ignore);
      const subscription = native.addListener('onTransaction', report);
      report();
      return () => subscription.remove();
    },
  };
}
