import type { Context } from '../../context.js';
import type { Page } from '../../db/pagination.js';
import { listAuthorNames, searchVisibleRows, type SearchRow } from '../../db/repositories/search.js';
import {
  buildMatchExpression,
  foldText,
  listQueryPrefixes,
  listWordForms,
  WORD_PATTERN,
} from '../../db/searchTerms.js';
import { searchTypeSchema, type SearchQuery, type SearchResult, type SearchType } from '../../schemas/search.js';
import type { Target } from '../../schemas/targets.js';
import { requireMember } from '../families/members.js';
import { createExcerpt } from './excerpts.js';

const EXCERPT_WORD_COUNT = 18;
const MIN_NAME_PREFIX_LENGTH = 3;

/** A possessive "’s" is dropped. */
function splitWords(query: string): string[] {
  return [...new Set(query.replace(/(?<=\p{L})['’]s\b/giu, '').match(WORD_PATTERN))];
}

function getTargetType(type: SearchType): Target['type'] {
  if (type === 'comment') return 'post';
  return type === 'message' ? 'conversation' : type;
}

/** A word shorter than `MIN_NAME_PREFIX_LENGTH` names an author only if it is a whole word of the name. */
function isInName(word: string, name: string): boolean {
  const nameForms = (foldText(name).match(WORD_PATTERN) ?? []).flatMap(listWordForms);
  return listQueryPrefixes(word).every((prefix) =>
    nameForms.some((form) => (prefix.length < MIN_NAME_PREFIX_LENGTH ? form === prefix : form.startsWith(prefix))),
  );
}

function presentResult(type: SearchType, row: SearchRow, words: string[]): SearchResult {
  const notes = createExcerpt(row.notes ?? '', words, EXCERPT_WORD_COUNT);
  return {
    id: row.id,
    type,
    target: { type: getTargetType(type), id: row.targetId },
    title: createExcerpt(row.title, words),
    excerpt: notes.some((part) => part.isMatch) ? notes : createExcerpt(row.text, words, EXCERPT_WORD_COUNT),
    personId: row.personId,
    date: row.date,
  };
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
  const authors = listAuthorNames(context.database, familyId);
  const listAuthorIds = (word: string): string[] =>
    authors.filter(({ name }) => isInName(word, name)).map(({ id }) => id);
  const search = { viewerId: userId, familyId, match: buildMatchExpression(familyId, words, listAuthorIds) };
  const findResults = (type: SearchType, rowLimit: number, rowOffset = 0): SearchResult[] =>
    searchVisibleRows(context.database, type, { ...search, rowLimit, rowOffset }).map((row) =>
      presentResult(type, row, words),
    );

  const { type, limit } = request;
  if (!type)
    return { items: searchTypeSchema.options.flatMap((option) => findResults(option, limit)), nextCursor: null };
  const offset = Number(request.cursor ?? 0);
  const results = findResults(type, limit + 1, offset);
  return { items: results.slice(0, limit), nextCursor: results.length > limit ? String(offset + limit) : null };
}
