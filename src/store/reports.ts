import { typesOf, type CharacteristicType, type Value } from '../domain/accessory';
import { colorModeAfter } from '../domain/lights';
import { isEntry } from '../domain/security';
import type { AccessoryStore } from './accessories';

/** A point in the order of things. Answers arrive out of order, so each carries its question's. */
export type Moment = number;

interface Log {
  values: Partial<Record<CharacteristicType, { moment: Moment; time: number }>>;
  answered: Moment;
  lost: Moment;
}

/** Decides which of the things that devices say, or fail to say, the app believes. */
export interface Reports {
  now: () => Moment;
  /** The device gave this value. It is dropped if something later is already known. */
  confirm: (id: string, type: CharacteristicType, value: Value | null, asOf?: Moment) => void;
  /** The device is there, but would not give this value. */
  forget: (id: string, type: CharacteristicType, askedAt: Moment) => void;
  heardSince: (id: string, type: CharacteristicType, moment: Moment) => boolean;
  /** The app has lost sight of the device since then, so it may have missed a change. */
  isOutdated: (id: string, moment: Moment) => boolean;
  /** Marks the device offline unless it has said anything since. */
  noAnswer: (id: string, askedAt: Moment) => void;
  setReachable: (id: string, reachable: boolean) => void;
  /** A read of all the device's values has ended. */
  checked: (id: string, askedAt: Moment) => void;
  /** The app can't hear the home for now, so every lock and door must answer again. */
  loseSight: () => void;
  /** When the device last gave its main value, in epoch milliseconds. */
  confirmedAt: (id: string) => number | undefined;
}

export function createReports(accessories: AccessoryStore): Reports {
  const logs = new Map<string, Log>();
  let clock: Moment = 0;
  let lostSight: Moment = 0;
  const now = (): Moment => ++clock;

  function logOf(id: string): Log {
    const log = logs.get(id) ?? { values: {}, answered: 0, lost: 0 };
    logs.set(id, log);
    return log;
  }

  function isOutdated(id: string, moment: Moment): boolean {
    return moment < Math.max(lostSight, logOf(id).lost);
  }

  function heardSince(id: string, type: CharacteristicType, moment: Moment): boolean {
    return (logOf(id).values[type]?.moment ?? 0) > moment;
  }

  function setReachable(id: string, reachable: boolean, asOf = now()): void {
    const accessory = accessories.get(id);
    if (!accessory) return;
    if (!reachable) logOf(id).lost = asOf;
    if (accessory.reachable !== reachable) {
      accessories.update(id, { reachable, checking: isEntry(accessory) });
    }
  }

  return {
    now,
    heardSince,
    isOutdated,
    setReachable,

    confirm(id, type, value, asOf = now()) {
      const accessory = accessories.get(id);
      if (!accessory || isOutdated(id, asOf) || heardSince(id, type, asOf)) return;
      const log = logOf(id);
      log.values[type] = { moment: asOf, time: Date.now() };
      log.answered = Math.max(log.answered, asOf);

      if (value !== accessory.values[type] || type in accessory.pending) {
        const colorMode = colorModeAfter(accessory, type);
        accessories.update(id, { values: { ...accessory.values, [type]: value }, colorMode });
      }
      setReachable(id, true);
    },

    forget(id, type, askedAt) {
      const accessory = accessories.get(id);
      if (!accessory?.reachable || isOutdated(id, askedAt) || heardSince(id, type, askedAt)) return;
      accessories.update(id, { values: { ...accessory.values, [type]: null } });
    },

    noAnswer(id, askedAt) {
      if (isOutdated(id, askedAt) || logOf(id).answered >= askedAt) return;
      setReachable(id, false, askedAt);
    },

    checked(id, askedAt) {
      if (accessories.get(id)?.checking && !isOutdated(id, askedAt)) {
        accessories.update(id, { checking: false });
      }
    },

    loseSight() {
      lostSight = now();
      for (const { id } of accessories.all().filter(isEntry)) {
        accessories.update(id, { checking: true });
      }
    },

    confirmedAt(id) {
      const accessory = accessories.get(id);
      const main = accessory && typesOf(accessory)[0];
      return main && logOf(id).values[main]?.time;
    },
  };
}
