import { z } from '@hono/zod-openapi';
import { LIMITS } from '../constants.js';
import { findTimeZone } from '../utils/timeZones.js';

const DEFAULT_PAGE_SIZE = 50;
const SUPPORTED_YEAR_PATTERN = /^2\d{3}-/;

export const IdSchema = z.uuid().toLowerCase();
export const TimestampSchema = z.iso.datetime({ offset: true });
export const DateSchema = z.iso.date();

const hasSupportedYear = (value) => SUPPORTED_YEAR_PATTERN.test(value);
// The value is converted to UTC because PostgreSQL refuses an offset above 15:59.
export const TimestampInputSchema = TimestampSchema.refine(
  hasSupportedYear,
  'year must be 2000-2999',
).overwrite((value) => new Date(value).toJSON() ?? value);
export const DateInputSchema = DateSchema.refine(hasSupportedYear, 'year must be 2000-2999');

export const AmountCentsSchema = z.int().min(1).max(LIMITS.maxAmountCents);
export const EmailSchema = z.string().trim().toLowerCase().max(LIMITS.maxEmailLength).check(z.email());

export const TimeZoneSchema = z
  .string()
  .max(LIMITS.maxNameLength)
  .refine(findTimeZone, 'must be an IANA time zone name')
  .overwrite((name) => findTimeZone(name) ?? name);

/** Refuses text that PostgreSQL cannot store: a NUL character or a lone surrogate. */
export const checkStorableText = z.refine(
  (text) => !text.includes('\0') && text.isWellFormed(),
  'must be valid Unicode without NUL',
);

/** A trimmed string that PostgreSQL can store. */
export function createTextSchema(maxLength) {
  return z.string().trim().max(maxLength).check(checkStorableText);
}

export const NameSchema = createTextSchema(LIMITS.maxNameLength).min(1);
export const NotesSchema = createTextSchema(LIMITS.maxNotesLength);

export const PageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(2000).optional(),
});

export function createPageSchema(name, itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).openapi(name);
}

export const ErrorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
      details: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .openapi('Error');
