// Copied from backend/src/shared/journalVisibility.ts by `npm run generate:api`. Do not edit.

const NARROWEST_FIRST = ['private', 'descendants', 'shared'] as const;

type Visibility = (typeof NARROWEST_FIRST)[number];

export function selectNarrowerVisibility(first: Visibility, second: Visibility): Visibility {
  return NARROWEST_FIRST.indexOf(first) <= NARROWEST_FIRST.indexOf(second) ? first : second;
}
