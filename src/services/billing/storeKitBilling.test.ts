import { createStoreKitBilling } from './storeKitBilling';

const owned = { id: '7', revoked: false };
const purchased = { status: 'purchased', transactionId: '7' };
const offline = () => Promise.reject(new Error('offline'));

test.each([
  [{ status: 'verified', transaction: owned }, purchased],
  [{ status: 'unverified' }, { status: 'error' }],
  [{ status: 'cancelled' }, { status: 'cancelled' }],
  [{ status: 'pending' }, { status: 'pending' }],
])('the purchase %j ends as %j', async (result, expected) => {
  expect(await createStoreKitBilling({ purchase: async () => result }).buy()).toEqual(expected);
});

test.each(['buy', 'restore'])('%s ends as an error when the store throws', async (call) => {
  expect(await createStoreKitBilling({ purchase: offline, sync: offline })[call]()).toEqual({
    status: 'error',
  });
});

test.each([
  [owned, purchased],
  [{ ...owned, revoked: true }, { status: 'revoked' }],
  [null, { status: 'none' }],
])('restoring the transaction %j ends as %j', async (transaction, expected) => {
  const billing = createStoreKitBilling({
    sync: async () => true,
    latestTransaction: async () => transaction,
  });
  expect(await billing.restore()).toEqual(expected);
});

test('a watcher hears what is on record, and then each update', async () => {
  const addListener = jest.fn();
  const latestTransaction = jest.fn().mockResolvedValueOnce(null).mockResolvedValueOnce(owned);
  const listener = jest.fn();
  createStoreKitBilling({ addListener, latestTransaction }).watch(listener);
  const [, onTransaction] = addListener.mock.lastCall;
  onTransaction();
  await jest.advanceTimersByTimeAsync(0);
  expect(listener.mock.calls).toEqual([[{ status: 'none' }], [purchased]]);
});
