import type { Settings } from '../src/domain/settings';
import type { Storage } from '../src/services/storage/Storage';
import { PURCHASED } from './fakeBilling';

/** Makes the storage that of a user who has been through onboarding. */
export async function seedStorage(
  storage: Storage,
  { pro, settings }: { pro: boolean; settings?: Partial<Settings> },
): Promise<void> {
  const stored = await storage.load();
  await storage.saveSettings({ ...stored.settings, accessRequested: true, ...settings });
  if (!pro) return;
  const { transactionId } = PURCHASED;
  await storage.saveEntitlement({
    proUnlocked: true,
    transactionId,
    verifiedAt: new Date().toISOString(),
  });
}
