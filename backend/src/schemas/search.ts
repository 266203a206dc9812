import { z } from 'zod';
import { listResourceTypesWith, RESOURCES } from '../db/resources/index.js';
import { LIMITS } from '../limits.js';
import { createTextSchema, pageQuerySchema } from './common.js';
import { targetSchema } from './targets.js';

/** In the order of the groups in a response. */
export const searchTypeSchema = z.enum(
  listResourceTypesWith('search').sort(
    (first, second) => RESOURCES[first].search.groupIndex - RESOURCES[second].search.groupIndex,
  ),
);

const highlightedTextSchema = z
  .array(z.object({ text: z.string(), isMatch: z.boolean() }))
  .meta({ id: 'HighlightedText' });

export const searchResultSchema = z
  .object({
    id: z.string(),
    type: searchTypeSchema,
    target: targetSchema,
    title: highlightedTextSchema.describe('Empty for a post, an answer and a message.'),
    excerpt: highlightedTextSchema,
    personId: z
      .string()
      .nullable()
      .describe('The person found, or the author. Null for the assistant, events and trips.'),
    date: z.string().nullable().describe('An instant, or for a trip or an all-day event a calendar date.'),
  })
  .meta({ id: 'SearchResult' });

export const searchQuerySchema = z.object({
  query: createTextSchema(LIMITS.searchQueryLength),
  type: searchTypeSchema.optional().describe('Without it, the first page of every type is returned, and no cursor.'),
  limit: pageQuerySchema.shape.limit.describe('For each type.'),
  cursor: z
    .string()
    .regex(/^\d{1,6}$/)
    .optional(),
});

export type SearchType = z.infer<typeof searchTypeSchema>;
export type HighlightedText = z.infer<typeof highlightedTextSchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
