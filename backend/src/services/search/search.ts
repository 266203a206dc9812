import type { Context } from '../../context.js';
import type { Page } from '../../db/pagination.js';
import { MATCH_END, MATCH_START, searchVisibleRows, type SearchRow } from '../../db/repositories/search.js';
import {
  searchTypeSchema,
  type HighlightedText,
  type SearchQuery,
  type SearchResult,
  type SearchType,
} from '../../schemas/search.js';
import { requireMember } from '../families/members.js';

const MATCH_MARKER = new RegExp(`[${MATCH_START}${MATCH_END}]`);

/** Punctuation only separates words, so no query reaches FTS5 as syntax. A possessive "’s" is dropped. */
function splitWords(query: string): string[] {
  return [...new Set(query.replace(/(?<=\p{L})['’]s\b/giu, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu))];
}

function parseHighlights(markedText: string): HighlightedText {
  return markedText
    .split(MATCH_MARKER)
    .map((text, index) => ({ text: text.replace(/\s+/g, ' '), isMatch: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

function presentResult(type: SearchType, { id, targetId, title, excerpt, personId, date }: SearchRow): SearchResult {
  const target = { type: type === 'message' ? ('conversation' as const) : type, id: targetId };
  return { id, type, target, title: parseHighlights(title), excerpt: parseHighlights(excerpt), personId, date };
}

/** Results are grouped by type, the newest first. The cursor counts visible rows only. */
export function searchFamily(
  context: Context,
  userId: string,
  familyId: string,
  request: SearchQuery,
): Page<SearchResult> {
  requireMember(context, userId, familyId);
  const words = splitWords(request.query);
  if (words.length === 0) return { items: [], nextCursor: null };
  const findResults = (type: SearchType, rowLimit: number, rowOffset = 0): SearchResult[] =>
    searchVisibleRows(context.database, type, words, { viewerId: userId, familyId, rowLimit, rowOffset }).map((row) =>
      presentResult(type, row),
    );

  const { type, limit } = request;
  if (!type)
    return { items: searchTypeSchema.options.flatMap((option) => findResults(option, limit)), nextCursor: null };
  const offset = Number(request.cursor ?? 0);
  const results = findResults(type, limit + 1, offset);
  return { items: results.slice(0, limit), nextCursor: results.length > limit ? String(offset + limit) : null };
}
