import { DomUtils, parseDocument } from 'htmlparser2';
import type { Schemas } from '../api/types';

type Media = Schemas['Media'];

const EXCERPT_SOURCE_LENGTH = 2000;

/** The media id in a signed URL. */
export function readPhotoId(url: string): string | undefined {
  return url.match(/\/files\/([\w-]+)\//)?.[1];
}

/** The photos of the editor's `html`. One that is not among `knownPhotos` has only its URL. */
export function listPhotos(html: string, knownPhotos: Media[]): Media[] {
  return Array.from(html.matchAll(/<img\b[^>]*>/g)).flatMap(([tag]) => {
    const url = DomUtils.getElementsByTagName('img', parseDocument(tag))[0]?.attribs.src ?? '';
    const id = readPhotoId(url);
    if (!id) return [];
    const unknownDetails = { width: null, height: null, durationSec: null, thumbnailUrl: null, thumbhash: null };
    return knownPhotos.find((photo) => photo.id === id) ?? ({ id, kind: 'photo', url, ...unknownDetails } as Media);
  });
}

export function createExcerpt(html: string): string {
  const source = html.slice(0, EXCERPT_SOURCE_LENGTH).replace(/<\/(p|h\d|li)>/g, ' $&');
  return DomUtils.textContent(parseDocument(source)).replace(/\s+/g, ' ').trim();
}

/** Replaces the signed URLs in `html`, which may have expired in a draft, with the current URLs of `photos`. */
export function renewPhotoUrls(html: string, photos: Media[]): string {
  return html.replace(/src="([^"]*)"/g, (attribute, url: string) => {
    const photo = photos.find(({ id }) => id === readPhotoId(url));
    return photo ? `src="${photo.url}"` : attribute;
  });
}

/** The text of `html`, with a line for each block. */
export function convertToPlainText(html: string): string {
  return DomUtils.textContent(parseDocument(html.replace(/<\/(p|h\d)>|<br ?\/?>/g, '$&\n'))).trim();
}
