import type { PrintedPage } from '../../schemas/printedPages.js';
import type { Media } from '../../schemas/media.js';
import type { PdfDocument } from './documents.js';
import {
  getCoverFrame,
  getInlineFrame,
  getMonthFrame,
  getPhotoScale,
  listGridFrames,
  PAGE_FORMATS,
  POINTS_PER_INCH,
  type PageFormat,
  type PhotoFrame,
} from './geometry.js';

interface PhotoPlacement {
  photo: Media;
  frame: PhotoFrame;
}

const MIN_PRINT_PIXELS_PER_INCH = 150;

function placePhoto(photo: Media | null | undefined, frame: PhotoFrame): PhotoPlacement[] {
  return photo ? [{ photo, frame }] : [];
}

function listPagePlacements(page: PrintedPage, format: PageFormat): PhotoPlacement[] {
  switch (page.layout) {
    case 'cover':
      return placePhoto(page.photo, getCoverFrame(format));
    case 'month':
      return placePhoto(page.photo, getMonthFrame(format));
    case 'notes':
      return page.items.flatMap((item) => placePhoto(item.photo, getInlineFrame(format)));
    case 'photos':
      return listGridFrames(format, page.items.length).flatMap((frame, index) =>
        placePhoto(page.items[index]?.photo, frame),
      );
  }
}

function listPlacements(document: PdfDocument): PhotoPlacement[] {
  const format = PAGE_FORMATS[document.type];
  if (document.type !== 'book') return document.pages.flatMap((page) => listPagePlacements(page, format));
  const blocks = document.chapters.flatMap((chapter) => chapter.blocks);
  return [
    ...placePhoto(document.photo, getCoverFrame(format)),
    ...blocks.flatMap((block) => (block.type === 'photo' ? placePhoto(block.photo, getInlineFrame(format)) : [])),
  ];
}

export function listPhotoIds(document: PdfDocument): string[] {
  return [...new Set(listPlacements(document).map(({ photo }) => photo.id))];
}

/** Returns the ids of the photos whose resolution is too low for their frame in `document`. */
export function listLowResolutionPhotoIds(document: PdfDocument): string[] {
  const placements = listPlacements(document).filter(
    ({ photo, frame }) => POINTS_PER_INCH / getPhotoScale(photo, frame) < MIN_PRINT_PIXELS_PER_INCH,
  );
  return [...new Set(placements.map(({ photo }) => photo.id))];
}
