import { z } from '@hono/zod-openapi';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';

const MAX_QUANTITY = 1e12;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** PostgreSQL has no year 0, and day arithmetic must stay within four-digit years. */
function hasSupportedYear(text: string): boolean {
  return text >= '1000' && text < '9000';
}

export const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, `must be at most ${MAX_TEXT_LENGTH} characters`)
  .refine(isStorableText, 'must not contain NUL or an unpaired surrogate');

export const idSchema = z.guid().refine((id) => id === id.toLowerCase(), 'must be in lower case');

export const calendarDateSchema = z.iso.date().refine(hasSupportedYear, 'year is out of range');

export const timeOfDaySchema = z.iso.time({ precision: -1 });

export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine(hasSupportedYear, 'year is out of range');

export const quantitySchema = z.number().min(0).max(MAX_QUANTITY);

export const signedQuantitySchema = z.number().min(-MAX_QUANTITY).max(MAX_QUANTITY);
