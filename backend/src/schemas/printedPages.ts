import { z } from 'zod';
import { mediaSchema } from './media.js';

export const printCheckSchema = z
  .object({ unprintableCharacters: z.array(z.string()).describe('Those that no embedded font has.') })
  .meta({ id: 'PrintCheck' });

const coverPageSchema = z.object({
  layout: z.literal('cover'),
  title: z.string(),
  subtitle: z.string(),
  photo: mediaSchema.nullable(),
});

const photoPageSchema = z.object({
  layout: z.literal('photos'),
  title: z.string(),
  items: z.array(z.object({ id: z.string(), photo: mediaSchema, caption: z.string() })).describe('One to four.'),
});

const notePageSchema = z.object({
  layout: z.literal('notes'),
  title: z.string(),
  items: z.array(
    z.object({
      id: z.string(),
      heading: z.string(),
      text: z.string(),
      attribution: z.string(),
      isHandwritten: z.boolean(),
      photo: mediaSchema.nullable(),
    }),
  ),
});

const monthPageSchema = z.object({
  layout: z.literal('month'),
  title: z.string(),
  month: z.string().describe('YYYY-MM'),
  photo: mediaSchema.nullable(),
  birthdays: z.array(z.object({ day: z.number(), name: z.string() })),
});

/** A page of a yearbook or a keepsake. The app and the PDF renderer draw the same pages. */
export const printedPageSchema = z
  .union([coverPageSchema, photoPageSchema, notePageSchema, monthPageSchema])
  .meta({ id: 'PrintedPage' });

export type PrintedPage = z.infer<typeof printedPageSchema>;
export type PhotoPage = z.infer<typeof photoPageSchema>;
export type NotePage = z.infer<typeof notePageSchema>;
export type MonthPage = z.infer<typeof monthPageSchema>;
