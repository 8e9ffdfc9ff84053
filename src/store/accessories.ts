import { createNanoEvents, type Unsubscribe } from 'nanoevents';
import { typesOf, type Accessory, type LiveAccessory } from '../domain/accessory';
import { indexById } from '../domain/collections';
import { isEntry } from '../domain/security';

interface Events {
  load: () => void;
  change: (after: LiveAccessory, before: LiveAccessory) => void;
}

/**
 * The open home's accessories. A zustand store would copy the whole home and wake every tile on
 * each change; this one touches one entry and wakes only those who watch it.
 */
export interface AccessoryStore {
  get: (id: string) => LiveAccessory | undefined;
  /** Those of the ids that exist. */
  pick: (ids: string[]) => LiveAccessory[];
  all: () => LiveAccessory[];
  load: (listed: Accessory[]) => void;
  update: (id: string, change: Partial<LiveAccessory>) => void;
  watch: (id: string, listener: () => void) => Unsubscribe;
  onLoad: (listener: Events['load']) => Unsubscribe;
  onChange: (listener: Events['change']) => Unsubscribe;
}

function toLive(listed: Accessory, known: LiveAccessory | undefined): LiveAccessory {
  // With nothing to read, as on a camera, the listing is all there is to go by.
  if (!known || typesOf(listed).length === 0)
    return { ...listed, pending: {}, checking: isEntry(listed) };

  // A listing holds HomeKit's cache and a bridge's word. What the device itself said counts more.
  const { pending, checking, colorMode } = known;
  const values = Object.fromEntries(
    typesOf(listed).map((type) => [type, (type in known.values ? known : listed).values[type]]),
  );
  const reachable = known.reachable && listed.reachable;
  return { ...listed, values, reachable, pending, checking, colorMode };
}

export function createAccessoryStore(): AccessoryStore {
  let byId = new Map<string, LiveAccessory>();
  const events = createNanoEvents<Events>();
  const watchers = createNanoEvents<Record<string, () => void>>();

  return {
    get: (id) => byId.get(id),
    pick: (ids) => ids.flatMap((id) => byId.get(id) ?? []),
    all: () => [...byId.values()],
    load(listed) {
      byId = indexById(listed.map((accessory) => toLive(accessory, byId.get(accessory.id))));
      events.emit('load');
      for (const id of Object.keys(watchers.events)) watchers.emit(id);
    },
    update(id, change) {
      const before = byId.get(id);
      if (!before) return;
      const after = { ...before, ...change };
      byId.set(id, after);
      watchers.emit(id);
      events.emit('change', after, before);
    },
    watch: (id, listener) => watchers.on(id, listener),
    onLoad: (listener) => events.on('load', listener),
    onChange: (listener) => events.on('change', listener),
  };
}
