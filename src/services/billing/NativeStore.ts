export interface NativeTransaction {
  id: string;
  revoked: boolean;
}

interface NativeStoreEvents {
  onTransaction: () => void;
}

/** The Swift module in `modules/roomfold-store`. It passes on verified transactions only. */
export interface NativeStore {
  price: (productId: string) => Promise<string>;
  purchase: (
    productId: string,
  ) => Promise<
    | { status: 'verified'; transaction: NativeTransaction }
    | { status: 'unverified' | 'cancelled' | 'pending' }
  >;
  /** Resolves to false if the user cancels the sign-in. */
  sync: () => Promise<boolean>;
  latestTransaction: (productId: string) => Promise<NativeTransaction | null>;
  addListener: <Name extends keyof NativeStoreEvents>(
    name: Name,
    listener: NativeStoreEvents[Name],
  ) => { remove: () => void };
}
