import type { Media } from '../../schemas/media.js';
import type { PdfDocument } from './documents.js';

// Lengths are in points, from the top left corner of the trimmed page.
export const POINTS_PER_INCH = 72;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PageFormat {
  width: number;
  height: number;
  margin: number;
  /** Binding needs the page count to be a multiple of this. */
  pageMultiple: 1 | 2;
  coverAspectRatio: number;
}

export const PAGE_FORMATS: Record<PdfDocument['type'], PageFormat> = {
  book: { width: 6 * POINTS_PER_INCH, height: 9 * POINTS_PER_INCH, margin: 56, pageMultiple: 2, coverAspectRatio: 1 },
  photoBook: {
    width: 8 * POINTS_PER_INCH,
    height: 8 * POINTS_PER_INCH,
    margin: 42,
    pageMultiple: 2,
    coverAspectRatio: 10 / 7,
  },
  card: {
    width: 5 * POINTS_PER_INCH,
    height: 7 * POINTS_PER_INCH,
    margin: 36,
    pageMultiple: 2,
    coverAspectRatio: 10 / 7,
  },
  calendar: {
    width: 11 * POINTS_PER_INCH,
    height: 17 * POINTS_PER_INCH,
    margin: 44,
    pageMultiple: 1,
    coverAspectRatio: 10 / 7,
  },
};

/** A photo's box on a page. "cover" crops the photo to fill the box; "contain" scales it to fit. */
export interface PhotoFrame extends Box {
  fit: 'cover' | 'contain';
}

const COVER_PHOTO_BOTTOM_SHARE = 0.64;
const PHOTO_GAP = 16;
const PHOTO_PAGE_TITLE_HEIGHT = 46;
const CAPTION_HEIGHT = 32;

/** The photo ends at the same share of every cover, and keeps a shape that crops few faces. */
export function getCoverFrame({ width, height, coverAspectRatio }: PageFormat): PhotoFrame {
  const photoHeight = width / coverAspectRatio;
  const bottom = Math.max(photoHeight, height * COVER_PHOTO_BOTTOM_SHARE);
  return { x: 0, y: bottom - photoHeight, width, height: photoHeight, fit: 'cover' };
}

export function getMonthFrame({ width, height }: PageFormat): PhotoFrame {
  return { x: 0, y: 0, width, height: height * 0.46, fit: 'cover' };
}

/** The maximum frame of a photo inside flowing text. */
export function getInlineFrame({ width, height, margin }: PageFormat): PhotoFrame {
  return { x: margin, y: margin, width: width - 2 * margin, height: height * 0.42, fit: 'contain' };
}

/** Returns one full frame for one photo, and otherwise two rows; with an odd count the first row has one frame. */
export function listGridFrames({ width, height, margin }: PageFormat, photoCount: number): PhotoFrame[] {
  const rows = photoCount === 1 ? [1] : [Math.floor(photoCount / 2), Math.ceil(photoCount / 2)];
  const top = margin + PHOTO_PAGE_TITLE_HEIGHT;
  const rowHeight = (height - top - margin) / rows.length;
  return rows.flatMap((columnCount, rowIndex) => {
    const cellWidth = (width - 2 * margin - (columnCount - 1) * PHOTO_GAP) / columnCount;
    return Array.from({ length: columnCount }, (_cell, columnIndex) => ({
      x: margin + columnIndex * (cellWidth + PHOTO_GAP),
      y: top + rowIndex * rowHeight,
      width: cellWidth,
      height: rowHeight - CAPTION_HEIGHT,
      fit: 'contain' as const,
    }));
  });
}

/** Points per pixel of the photo in the frame. */
export function getPhotoScale(photo: Media, frame: PhotoFrame): number {
  const scales = [frame.width / (photo.width ?? 1), frame.height / (photo.height ?? 1)];
  return frame.fit === 'cover' ? Math.max(...scales) : Math.min(...scales);
}

/** The part of the frame that the photo occupies. */
export function getPhotoBox(photo: Media, frame: PhotoFrame): Box {
  if (frame.fit === 'cover') return frame;
  const scale = getPhotoScale(photo, frame);
  const width = (photo.width ?? 1) * scale;
  const height = (photo.height ?? 1) * scale;
  return { x: frame.x + (frame.width - width) / 2, y: frame.y + (frame.height - height) / 2, width, height };
}
