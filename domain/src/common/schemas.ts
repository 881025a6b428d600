import * as z from 'zod';
import {DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MAX_SEARCH_LENGTH} from './limits';

// With the u flag, the surrogate range matches only unpaired surrogates.
const FORBIDDEN_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- the pattern exists to reject control characters
  /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\u202a-\u202e\ud800-\udfff]/u;
const VISIBLE_CHARACTER = /[^\s\u00ad\u200b-\u200f\u2060-\u2069\u2800\u3164]/;

function isSupportedYear(isoText: string): boolean {
  return isoText.startsWith('20');
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const cityIdSchema = z.int32().positive();

export const instantSchema = z.iso
  .datetime({offset: true})
  .refine(isSupportedYear, {params: {errorCode: 'year_out_of_range'}});

export const daySchema = z.iso
  .date()
  .refine(isSupportedYear, {params: {errorCode: 'year_out_of_range'}});

/** An integer in a query string or a path. */
export function coerceInteger(
  min: number,
  max: number,
): z.ZodCoercedNumber<number> {
  return z.coerce.number<number>().int().min(min).max(max);
}

export const cityIdQuerySchema = coerceInteger(1, 2 ** 31 - 1);

// Length is counted in code points, as PostgreSQL's char_length counts it.
function limitText(
  schema: z.ZodString,
  minLength: number,
  maxLength: number,
): z.ZodString {
  return schema
    .refine(text => !FORBIDDEN_CHARACTERS.test(text), {
      params: {errorCode: 'text_has_control_characters'},
    })
    .refine(text => minLength === 0 || VISIBLE_CHARACTER.test(text), {
      params: {errorCode: 'value_required'},
    })
    .refine(text => Array.from(text).length >= minLength, {
      params: {errorCode: 'text_too_short', min: minLength},
    })
    .refine(text => Array.from(text).length <= maxLength, {
      params: {errorCode: 'text_too_long', max: maxLength},
    })
    .meta({minLength, maxLength});
}

/** One line of text, trimmed, with runs of white space collapsed. */
export function createLineSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  const line = z.string().overwrite(text => text.replace(/\s+/g, ' ').trim());
  return limitText(line, minLength, maxLength);
}

/** Several lines of text, trimmed and otherwise kept as typed. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  return limitText(z.string().trim(), minLength, maxLength);
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(512).optional(),
  limit: coerceInteger(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({
  q: createLineSchema(0, MAX_SEARCH_LENGTH).default(''),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
