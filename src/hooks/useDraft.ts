import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { Change, LiveAccessory } from '../domain/accessory';
import { withChange } from '../domain/changes';
import { useStores } from './useApp';

const DEBOUNCE_MS = 300;

export interface Draft<Value> {
  /** What the finger says, which nothing from the device overrides. Null when there is none. */
  value: Value | null;
  drag: (value: Value) => void;
  release: () => void;
  /** For a stepper, which has no release: the draft ends when it is sent. */
  step: (value: Value) => void;
}

/** Holds a value inside one control while it moves, and sends it when it rests. */
export function useDraft<Value>(commit: (value: Value) => void): Draft<Value> {
  const { environment } = useStores();
  const [value, setValue] = useState<Value | null>(null);
  const send = useDebouncedCallback((next: Value, endsDraft: boolean) => {
    commit(next);
    if (endsDraft) setValue(null);
  }, DEBOUNCE_MS);

  useEffect(() => {
    const stop = environment.subscribe(({ presence }) => presence !== 'active' && send.flush());
    return () => {
      stop();
      send.flush();
    };
  }, [environment, send]);

  return {
    value,
    drag(next) {
      setValue(next);
      send(next, false);
    },
    release() {
      send.flush();
      setValue(null);
    },
    step(next) {
      setValue(next);
      send(next, true);
    },
  };
}

/** A draft of changes to one accessory, and the accessory as it looks with them. */
export function useAccessoryDraft(accessory: LiveAccessory): [LiveAccessory, Draft<Change>] {
  const { writes } = useStores();
  const draft = useDraft((change: Change) => void writes.change(accessory.id, change));
  return [draft.value ? withChange(accessory, draft.value) : accessory, draft];
}
