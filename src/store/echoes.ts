import type { CharacteristicType, Value } from '../domain/accessory';
import type { Stores } from './createStores';
import type { Moment } from './reports';

/** Reconciles the app's own writes with what devices report around them. */
export interface Echoes {
  written: (id: string, type: CharacteristicType, value: Value, sentAt: Moment) => void;
  reported: (id: string, type: CharacteristicType, value: Value | null) => void;
  stop: () => void;
}

interface Fade {
  goal: Value;
  /** The device may hold something else, so it must be asked once the fade is over. */
  disputed: boolean;
  timer: ReturnType<typeof setTimeout>;
}

// Some devices report each stage on the way to these, which would drag a slider back.
const FADING: CharacteristicType[] = ['brightness', 'hue', 'saturation', 'colorTemp', 'fanSpeed'];
const FADE_MS = 2000;

export function createEchoes({
  accessories,
  reports,
  reads,
}: Pick<Stores, 'accessories' | 'reports' | 'reads'>): Echoes {
  const fades = new Map<string, Fade>();

  function endFade(key: string): void {
    clearTimeout(fades.get(key)?.timer);
    fades.delete(key);
  }

  return {
    written(id, type, value, sentAt) {
      const heard = reports.heardSince(id, type, sentAt);
      // A report that came while the write was out may be from before it landed, or after.
      const contradicted = heard && accessories.get(id)?.values[type] !== value;
      const disputed = contradicted || reports.isOutdated(id, sentAt);
      reports.confirm(id, type, value);

      if (!FADING.includes(type)) {
        if (disputed) reads.refresh(id);
        return;
      }
      const key = `${id} ${type}`;
      const wasDisputed = fades.get(key)?.disputed === true;
      endFade(key);
      const timer = setTimeout(() => {
        if (fades.get(key)?.disputed) reads.refresh(id);
        endFade(key);
      }, FADE_MS);
      fades.set(key, { goal: value, disputed: disputed || wasDisputed, timer });
    },

    reported(id, type, value) {
      const key = `${id} ${type}`;
      const fade = fades.get(key);
      if (fade && value !== fade.goal) {
        fade.disputed = true;
        return;
      }
      if (fade) endFade(key);
      reports.confirm(id, type, value);
    },

    stop: () => [...fades.keys()].forEach(endFade),
  };
}
