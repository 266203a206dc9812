import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { LIMITS } from '../limits.js';

export const idSchema = z.string().min(1).max(LIMITS.idLength);
export const idListSchema = z.array(idSchema).max(LIMITS.selectedPeopleCount);
export const familyParamsSchema = z.object({ familyId: idSchema });

/** The response of a write that has nothing to return. */
export const emptySchema = z.object({}).meta({ id: 'Empty' });

export const errorSchema = z.object({ code: z.string(), message: z.string() }).meta({ id: 'Error' });

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Users' text, trimmed, of at most `maxLength` code points. Chain `.min(1)` to require it. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength, {
      error: ({ input }) => `length ${countCodePoints(String(input))} exceeds the limit of ${maxLength} characters`,
      params: { code: 'LIMIT_EXCEEDED' },
    })
    .meta({ maxLength });
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const titleSchema = createTextSchema(LIMITS.titleLength).min(1);
export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength).check(z.email());
export const linkSchema = z.url({ protocol: /^https?$/ }).max(LIMITS.linkLength);

/** An instant in a request, with any offset, normalized to the stored form. Responses use `z.string()`. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => (Number.isNaN(Date.parse(instant)) ? instant : new Date(instant).toISOString()));

function isAccepted(parse: () => unknown): boolean {
  try {
    parse();
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(LIMITS.idLength)
  .refine((timeZone) => isAccepted(() => new Intl.DateTimeFormat('en', { timeZone })), {
    error: ({ input }) => `"${String(input)}" is not an IANA time zone`,
  });

export const localeSchema = z
  .string()
  .max(LIMITS.idLength)
  .refine((locale) => isAccepted(() => new Intl.Locale(locale)), {
    error: ({ input }) => `"${String(input)}" is not a BCP 47 language tag`,
  });

function isPartialDate(text: string): boolean {
  if (/^\d{4}(-(0[1-9]|1[0-2]))?$/.test(text)) return true;
  // 2000 is a leap year, so "--02-29" is accepted.
  const fullDate = text.replace(/^--/, '2000-');
  return /^\d{4}-\d\d-\d\d$/.test(fullDate) && isAccepted(() => Temporal.PlainDate.from(fullDate));
}

export const partialDateSchema = z
  .string()
  .max(10)
  .refine(isPartialDate, {
    error: ({ input }) => `"${String(input)}" is not a date of the form YYYY-MM-DD, YYYY-MM, YYYY or --MM-DD`,
  });

const DEFAULT_PAGE_SIZE = 20;

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .max(2 * LIMITS.idLength)
    .optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
