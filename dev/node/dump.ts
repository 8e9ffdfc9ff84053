import { z } from 'zod';
import { validRows } from '../../src/services/validRows';

const limit = z.number().optional().catch(undefined);

const characteristic = z.object({
  iid: z.number(),
  type: z.string(),
  value: z.unknown().optional(),
  perms: z.array(z.string()).catch([]),
  format: z.string().optional().catch(undefined),
  minValue: limit,
  maxValue: limit,
  minStep: limit,
  'valid-values': z.array(z.number()).optional().catch(undefined),
});

const service = z.object({
  iid: z.number(),
  type: z.string(),
  /** Not part of HAP: stands for the Home app's "Display As". */
  associatedType: z.string().optional(),
  characteristics: validRows(characteristic).catch([]),
});

const accessories = z.array(z.object({ aid: z.number(), services: validRows(service) })).min(1);
const wrapped = z.object({ accessories: z.unknown() });

export type DumpCharacteristic = z.infer<typeof characteristic>;
export type DumpService = z.infer<typeof service>;
export type DumpAccessory = z.infer<typeof accessories>[number];

/** Reads a device's answer to HAP's `/accessories`, bare or wrapped. Throws a one-line cause. */
export function parseDump(text: string): DumpAccessory[] {
  const json: unknown = JSON.parse(text);
  const result = accessories.safeParse(wrapped.safeParse(json).data?.accessories ?? json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`not a HAP dump: at ${issue?.path.join('.') || 'the top'}, ${issue?.message}`);
}
