import * as z from 'zod';
import { LIMITS } from './limits';

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const dateSchema = z.iso.date('Expected a calendar date as YYYY-MM-DD');

/** A path under the server address. Append it to the address, so that a path prefix survives. */
export const relativeUrlSchema = z.string();

// In a Unicode pattern the surrogate range matches lone surrogates only.
const UNSTORABLE_CHARACTER = /[\p{Cc}\uD800-\uDFFF]/u;

/** Text that PostgreSQL, logs and terminals can hold unchanged. */
export const printableTextSchema = z
  .string()
  .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains control or invalid characters');

/** The name of a device or patrol point. Letter case is kept and significant. */
export const nameSchema = z
  .string()
  .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
  .min(1)
  .max(LIMITS.maxNameLength)
  .pipe(printableTextSchema);

/** Accepts any letter case, and gives the zone's canonical name. */
export const timeZoneSchema = z
  .string()
  .trim()
  .transform((timeZone, context) => {
    try {
      return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    } catch {
      context.addIssue('Expected an IANA time zone, such as Europe/Berlin');
      return z.NEVER;
    }
  });

export const pageQuerySchema = z.object({
  cursor: printableTextSchema.max(200).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.maxPageSize)
    .default(LIMITS.defaultPageSize),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
