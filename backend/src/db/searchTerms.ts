// The search indexes delete a row by its terms. A change to how terms are made needs a migration that rebuilds them.

/** Punctuation only separates words, so no text reaches FTS5 as syntax. */
export const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** The FTS5 `prefix` option of the indexes depends on this value. */
const SCOPE_LENGTH = 8;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Removes case and accents. */
export function foldText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(ACCENT_PATTERN, '').replaceAll('ς', 'σ').normalize();
}

/** Two families can share a scope, so a query still checks each row's family. */
function listTerms(familyId: string, texts: string[]): string[] {
  const scope = familyId.slice(0, SCOPE_LENGTH);
  return Array.from(new Set(foldText(texts.join(' ')).match(WORD_PATTERN)), (word) => scope + word);
}

/** The text that the FTS5 index stores for a row with `texts`. */
export function formatSearchTerms(familyId: string, ...texts: string[]): string {
  return listTerms(familyId, texts).join(' ');
}

/** An FTS5 expression for the family's rows that have each of `words` as the start of a word. */
export function buildMatchExpression(familyId: string, words: string[]): string {
  const prefixes = listTerms(familyId, words).map((term) => `"${term}"*`);
  return prefixes.join(' AND ') || '""';
}
