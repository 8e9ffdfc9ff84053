import { z } from 'zod';

/** A list from which a malformed entry is dropped alone. */
export function validRows<Row>(schema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(schema.nullable().catch(null))
    .transform((rows) => rows.filter((row) => row !== null));
}
