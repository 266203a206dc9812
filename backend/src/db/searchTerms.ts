import anyAscii from 'any-ascii';

// The search indexes delete a row by its terms. A change to how terms are made needs a migration that rebuilds them.

const UNSPACED_SCRIPTS = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const UNSPACED_LETTER = String.raw`(?=[\p{L}\p{M}])[${UNSPACED_SCRIPTS}]`;
const SPACED_LETTER = String.raw`(?![${UNSPACED_SCRIPTS}])[\p{L}\p{N}]\p{M}*`;

/**
 * Matches a word with its inner apostrophes, or a run of a script that has no spaces. Other punctuation only separates
 * words, so no text reaches FTS5 as syntax.
 */
export const WORD_PATTERN = new RegExp(
  `(?:${UNSPACED_LETTER})+|(?:${SPACED_LETTER})+(?:['’](?:${SPACED_LETTER})+)*`,
  'gu',
);

const UNSPACED_PATTERN = new RegExp(`^${UNSPACED_LETTER}`, 'u');
const APOSTROPHE_PATTERN = /['’]/g;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const NON_ASCII_LATIN_PATTERN = /(?![a-z])\p{sc=Latin}/gu;

/** The FTS5 `prefix` option of the indexes depends on this value. */
const SCOPE_LENGTH = 8;

export function isUnspaced(word: string): boolean {
  return UNSPACED_PATTERN.test(word);
}

/** Removes case and accents, and spells Latin letters such as "ø", "ł" and "ß" in ASCII. */
export function foldText(text: string): string {
  const unaccentedText = text.normalize('NFKD').toLowerCase().replace(ACCENT_PATTERN, '').replaceAll('ς', 'σ');
  return unaccentedText.replace(NON_ASCII_LATIN_PATTERN, (letter) => anyAscii(letter).toLowerCase()).normalize();
}

/** Each character with the next one. The last character stands alone, so every character starts a term. */
function listBigrams(run: string): string[] {
  return [...run].map((character, index, characters) => character + (characters[index + 1] ?? ''));
}

/** The forms under which a folded word is found: "o'brien" as "obrien", "o" and "brien". */
export function listWordForms(word: string): string[] {
  return isUnspaced(word)
    ? listBigrams(word)
    : [word.replace(APOSTROPHE_PATTERN, ''), ...word.split(APOSTROPHE_PATTERN)];
}

/** The prefixes that a row needs in order to match the query's `word`. */
export function listQueryPrefixes(word: string): string[] {
  return (foldText(word).match(WORD_PATTERN) ?? []).flatMap((part) => {
    if (!isUnspaced(part)) return part.replace(APOSTROPHE_PATTERN, '');
    const bigrams = listBigrams(part);
    return bigrams.length > 1 ? bigrams.slice(0, -1) : bigrams;
  });
}

/** Two families can share a scope, so a query still checks each row's family. */
function addScope(familyId: string, word: string): string {
  return familyId.slice(0, SCOPE_LENGTH) + word;
}

/** The text that the FTS5 index stores for a row with `texts`. */
export function formatSearchTerms(familyId: string, ...texts: string[]): string {
  const words = new Set(foldText(texts.join(' ')).match(WORD_PATTERN));
  return Array.from(new Set([...words].flatMap(listWordForms)), (form) => addScope(familyId, form)).join(' ');
}

/** The term that the index stores for a row's author. A scope is hexadecimal, so no query prefix matches it. */
export function formatAuthorTerm(personId: string | null): string {
  return personId === null ? '' : `x${personId.slice(0, SCOPE_LENGTH - 1)}`;
}

/** An FTS5 expression for the family's rows that, for each of `words`, contain it or are by one of `listAuthorIds(word)`. */
export function buildMatchExpression(
  familyId: string,
  words: string[],
  listAuthorIds: (word: string) => string[] = () => [],
): string {
  const clauses = words.flatMap((word) => {
    const textClause = listQueryPrefixes(word)
      .map((prefix) => `"${addScope(familyId, prefix)}"*`)
      .join(' AND ');
    return textClause ? `(${[`(${textClause})`, ...listAuthorIds(word).map(formatAuthorTerm)].join(' OR ')})` : [];
  });
  return clauses.join(' AND ') || '""';
}
