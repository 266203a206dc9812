const MARKUP_PATTERN = /<[^<>]*>|[<>&]/g;

/** The number of tags and entities in `html`, which `LIMITS.journalMarkupCount` bounds. */
export function countMarkup(html: string): number {
  return html.match(MARKUP_PATTERN)?.length ?? 0;
}
