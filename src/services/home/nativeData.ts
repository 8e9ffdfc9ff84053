import { z } from 'zod';
import { validRows } from '../validRows';
import { shortType, type HapType } from './hap';

const id = z.string().min(1);
const name = z.string().trim().catch('');
const type = z.string().transform(shortType);
const flag = z.boolean().catch(false);
const limit = z.number().optional().catch(undefined);

const characteristic = z.object({
  id,
  type,
  value: z.unknown().optional(),
  writable: flag,
  format: z.string().optional().catch(undefined),
  min: limit,
  max: limit,
  step: limit,
  validValues: z.array(z.number()).optional().catch(undefined),
});

const service = z.object({
  id,
  type,
  name,
  /** What the Home app's "Display As" is set to. */
  associatedType: type.optional().catch(undefined),
  /** Most are never used, so each is validated only when `findCharacteristic` asks for it. */
  characteristics: z.array(z.unknown()).catch([]),
});

const device = z.object({
  id,
  roomId: id,
  name,
  manufacturer: name,
  reachable: flag,
  isBridge: flag,
  hasCamera: flag,
  services: validRows(service).catch([]),
});

// An action that is not a write, such as playing music, has none of these.
const action = z.object({ roomId: id, serviceType: type, type, value: z.unknown() }).partial();

const scene = z.object({ id, name, ownedByTrigger: flag, actions: z.array(action) });

export const nativeHomes = z.array(z.object({ id, name, isPrimary: flag }));
export const nativeRooms = z.array(z.object({ id, name, isDefault: flag }));
export const nativeDevices = validRows(device);
export const nativeScenes = validRows(scene);
export const nativeSnapshot = z.object({ handle: id, takenAt: z.number() });

export type HapCharacteristic = z.infer<typeof characteristic>;
export type HapService = z.infer<typeof service>;
export type HapDevice = z.infer<typeof device>;
export type HapScene = z.infer<typeof scene>;

export function findCharacteristic(
  service: HapService | undefined,
  { id: wanted }: HapType,
): HapCharacteristic | undefined {
  const isWanted = (raw: unknown): boolean =>
    typeof raw === 'object' &&
    raw !== null &&
    'type' in raw &&
    typeof raw.type === 'string' &&
    shortType(raw.type) === wanted;
  const raw = service?.characteristics.find(isWanted);
  return raw ? characteristic.safeParse(raw).data : undefined;
}
