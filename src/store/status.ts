import { createStore, type StoreApi } from 'zustand';
import { isActive, type LiveAccessory } from '../domain/accessory';
import { securityStateOf, type SecurityCounts } from '../domain/security';
import type { AccessoryStore } from './accessories';

interface Status {
  active: number;
  activeByRoom: Record<string, number>;
  cameras: number;
  security: SecurityCounts;
}

/** The home's totals, kept up one accessory at a time so that no event recounts the home. */
export type StatusStore = StoreApi<Status>;

function count(status: Status, accessory: LiveAccessory, by: 1 | -1): void {
  const { roomId } = accessory;
  const state = securityStateOf(accessory);
  if (state) status.security[state] = (status.security[state] ?? 0) + by;
  if (accessory.kind === 'camera') status.cameras += by;
  if (isActive(accessory)) {
    status.active += by;
    status.activeByRoom[roomId] = (status.activeByRoom[roomId] ?? 0) + by;
  }
}

function countAll(accessories: LiveAccessory[]): Status {
  const status: Status = { active: 0, activeByRoom: {}, cameras: 0, security: {} };
  for (const accessory of accessories) count(status, accessory, 1);
  return status;
}

export function createStatusStore(accessories: AccessoryStore): StatusStore {
  const store = createStore(() => countAll([]));

  accessories.onLoad(() => store.setState(countAll(accessories.all())));
  accessories.onChange((after, before) => {
    const sameSecurity = securityStateOf(after) === securityStateOf(before);
    if (sameSecurity && isActive(after) === isActive(before)) return;
    const { activeByRoom, security, ...totals } = store.getState();
    const status = { ...totals, activeByRoom: { ...activeByRoom }, security: { ...security } };
    count(status, before, -1);
    count(status, after, 1);
    store.setState(sameSecurity ? { ...status, security } : status);
  });

  return store;
}
