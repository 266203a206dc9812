import escapeHtml from 'escape-html';
import sanitizeHtml, { type Attributes, type IOptions } from 'sanitize-html';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Media } from '../../schemas/media.js';
import { countMarkup } from '../../shared/journalMarkup.js';

interface SanitizedBody {
  bodyHtml: string;
  bodyText: string;
  mediaIds: string[];
}

const BLOCK_TAGS = ['p', 'h1', 'h2', 'h3', 'ul', 'ol', 'li', 'blockquote', 'br', 'img'];
const STORED_PHOTO_PATTERN = /<img data-media-id="([\w-]+)" \/>/g;
const TEXT_ENTITIES: Record<string, string> = { '&lt;': '<', '&gt;': '>', '&amp;': '&' };

function readMediaId({ src = '', 'data-media-id': mediaId }: Attributes): string | undefined {
  return mediaId?.match(/^[\w-]+$/)?.[0] ?? src.match(/\/files\/([\w-]+)\//)?.[1];
}

/**
 * One line of text, with " · " after a block that ends without punctuation, such as a heading or an ingredient.
 * In sanitized HTML every "<" starts a tag, and text has only the entities of `TEXT_ENTITIES`.
 */
function extractText(sanitizedHtml: string): string {
  return sanitizedHtml
    .replace(/\s+/g, ' ')
    .replace(/<\/?(\w+)[^>]*>/g, (_tag, name: string) => (BLOCK_TAGS.includes(name) ? '\n' : ''))
    .replace(/&\w+;/g, (entity) => TEXT_ENTITIES[entity] ?? entity)
    .trim()
    .replace(/(?<=[\p{L}\p{N}]) ?\n\s*/gu, ' · ')
    .replace(/\s+/g, ' ');
}

/** Each match is a separate event of the parser, so their count determines its time. */
function assertMarkupWithinLimit(html: string): void {
  const markupCount = countMarkup(html);
  if (markupCount <= LIMITS.journalMarkupCount) return;
  const message = `bodyHtml has ${markupCount} tags and entities; the limit is ${LIMITS.journalMarkupCount}.`;
  throw new ApiError(400, 'LIMIT_EXCEEDED', message);
}

/** Ends the parse at the limit. The parser's time per tag grows with the depth, which `nestingLimit` does not bound. */
function createNestingLimit(): Pick<IOptions, 'onOpenTag' | 'onCloseTag'> {
  let depth = 0;
  return {
    onOpenTag() {
      depth += 1;
      if (depth <= LIMITS.journalNestingDepth) return;
      throw new ApiError(400, 'LIMIT_EXCEEDED', `bodyHtml exceeds the nesting limit of ${LIMITS.journalNestingDepth}.`);
    },
    onCloseTag() {
      depth -= 1;
    },
  };
}

/** Keeps the allow-listed markup, web links, and the photos that `isPhotoAllowed` accepts. */
export function sanitizeBody(html: string, isPhotoAllowed: (mediaId: string) => boolean): string {
  assertMarkupWithinLimit(html);
  return sanitizeHtml(html, {
    allowedTags: [...BLOCK_TAGS, 'strong', 'em', 'a'],
    allowedAttributes: { a: ['href'], img: ['data-media-id'] },
    ...createNestingLimit(),
    transformTags: {
      b: 'strong',
      i: 'em',
      div: 'p',
      a: (tagName, { href = '' }) =>
        /^https?:\/\//i.test(href) ? { tagName, attribs: { href } } : { tagName: 'span', attribs: {} as Attributes },
      img(tagName, attributes) {
        const mediaId = readMediaId(attributes);
        const attribs: Attributes = mediaId && isPhotoAllowed(mediaId) ? { 'data-media-id': mediaId } : {};
        return { tagName, attribs };
      },
    },
    exclusiveFilter: ({ tag, attribs }) => tag === 'img' && !attribs['data-media-id'],
  });
}

/** Adds to the sanitized `bodyHtml` what is stored with it. */
export function describeBody(bodyHtml: string): SanitizedBody {
  const mediaIds = new Set(Array.from(bodyHtml.matchAll(STORED_PHOTO_PATTERN), (match) => String(match[1])));
  return { bodyHtml, bodyText: extractText(bodyHtml), mediaIds: [...mediaIds] };
}

/** Sets the source of each photo in `storedHtml` to its signed URL from `photos`. */
export function signBody(storedHtml: string, photos: Media[]): string {
  return storedHtml.replace(STORED_PHOTO_PATTERN, (_tag, mediaId: string) => {
    const photo = photos.find(({ id }) => id === mediaId);
    return photo ? `<img data-media-id="${mediaId}" src="${escapeHtml(photo.url)}" alt="" />` : '';
  });
}
