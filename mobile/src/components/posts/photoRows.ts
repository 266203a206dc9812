import { format } from 'date-fns';
import type { Schemas } from '../../api/types';

type Media = Schemas['Media'];

export const PHOTO_COLUMN_COUNT = 3;

export interface PhotoRow {
  id: string;
  /** Set on a month's first row. */
  monthTitle?: string;
  /** All loaded items of the row's month, and the index in them of the row's first. */
  monthMedia: Media[];
  startIndex: number;
}

/** Groups the posts' photos and videos by the month of posting, in rows of three. */
export function buildPhotoRows(posts: Pick<Schemas['Post'], 'createdAt' | 'media'>[]): PhotoRow[] {
  const months = new Map<string, Map<string, Media>>();
  for (const { createdAt, media } of posts) {
    const title = format(new Date(createdAt), 'MMMM yyyy');
    const mediaById = months.get(title) ?? new Map<string, Media>();
    media.forEach((item) => mediaById.set(item.id, item));
    months.set(title, mediaById);
  }
  return [...months].flatMap(([title, mediaById]) => {
    const monthMedia = [...mediaById.values()];
    return Array.from({ length: Math.ceil(monthMedia.length / PHOTO_COLUMN_COUNT) }, (_row, rowIndex) => ({
      id: `${title}:${rowIndex}`,
      monthTitle: rowIndex === 0 ? title : undefined,
      monthMedia,
      startIndex: rowIndex * PHOTO_COLUMN_COUNT,
    }));
  });
}
