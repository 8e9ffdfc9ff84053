import { has, type Accessory, type LiveAccessory } from './accessory';

const HAZARDS = ['smoke', 'carbonMonoxide', 'triggered', 'leak'] as const;
const CONCERNS = ['unlocked', 'open', 'jammed', 'obstructed', 'unknown', 'offline'] as const;

/** Most urgent first. "Secure" is a lock or door; "quiet" is a sensor or alarm with no news. */
const SECURITY_STATES = [...HAZARDS, ...CONCERNS, 'checking', 'secure', 'quiet'] as const;

type Hazard = (typeof HAZARDS)[number];
type Concern = (typeof CONCERNS)[number];
type SecurityState = (typeof SECURITY_STATES)[number];
export type SecurityCounts = Partial<Record<SecurityState, number>>;

export type SecuritySummary =
  | { level: 'hazard'; hazards: Hazard[] }
  | { level: 'concern'; concerns: { concern: Concern; count: number }[] }
  | { level: 'checking' | 'secure' | 'noLocks' | 'disconnected' };

function isLockOrDoor(accessory: Accessory): boolean {
  return accessory.kind === 'lock' || accessory.kind === 'garage' || accessory.kind === 'door';
}

/** A way into the home: a lock, a door, or a door or window with a contact sensor. */
export function isEntry(accessory: Accessory): boolean {
  return isLockOrDoor(accessory) || has(accessory, 'contact');
}

export function countsForSecurity(accessory: Accessory): boolean {
  return (
    isEntry(accessory) ||
    accessory.kind === 'alarm' ||
    has(accessory, 'smoke') ||
    has(accessory, 'carbonMonoxide') ||
    has(accessory, 'leak')
  );
}

export function hazardOf({ values }: Accessory): Hazard | null {
  if (values.smoke) return 'smoke';
  if (values.carbonMonoxide) return 'carbonMonoxide';
  if (values.alarmState === 'triggered') return 'triggered';
  return values.leak ? 'leak' : null;
}

/** What is known to be wrong with a way into the home. */
export function breachOf({ values }: Accessory): Concern | null {
  if (values.lockState === 'unlocked' || values.lockState === 'jammed') return values.lockState;
  if (values.obstructed) return 'obstructed';
  const isOpen = values.contact === 'open' || (values.doorState ?? 'closed') !== 'closed';
  return isOpen ? 'open' : null;
}

export function securityStateOf(accessory: LiveAccessory): SecurityState | null {
  if (!countsForSecurity(accessory)) return null;
  const trouble = hazardOf(accessory) ?? breachOf(accessory);
  if (!trouble && !isEntry(accessory)) return 'quiet';
  if (!accessory.reachable) return 'offline';
  if (trouble) return trouble;
  if (accessory.checking) return 'checking';

  const { lockState, doorState, contact } = accessory.values;
  if (lockState === 'locked' || doorState === 'closed') return 'secure';
  return contact === 'closed' ? 'quiet' : 'unknown';
}

/** Lower is more urgent. */
export function urgencyOf(accessory: LiveAccessory): number {
  return SECURITY_STATES.indexOf(securityStateOf(accessory) ?? 'quiet');
}

export function needsAttention(accessory: LiveAccessory): boolean {
  return urgencyOf(accessory) < SECURITY_STATES.indexOf('checking');
}

/** Every lock, door and alarm, and the sensors that need attention, most urgent first. */
export function securityList(accessories: LiveAccessory[]): LiveAccessory[] {
  return accessories
    .filter(countsForSecurity)
    .filter((accessory) => accessory.kind !== 'sensor' || needsAttention(accessory))
    .sort((a, b) => urgencyOf(a) - urgencyOf(b));
}

export function summarize(counts: SecurityCounts, connected: boolean): SecuritySummary {
  const hazards = HAZARDS.filter((hazard) => counts[hazard]);
  const concerns = CONCERNS.map((concern) => ({ concern, count: counts[concern] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
  if (!hazards.length && !concerns.length && !counts.checking && !counts.secure) {
    return { level: 'noLocks' };
  }
  if (!connected) return { level: 'disconnected' };
  if (hazards.length) return { level: 'hazard', hazards };
  if (concerns.length) return { level: 'concern', concerns };
  return { level: counts.checking ? 'checking' : 'secure' };
}
