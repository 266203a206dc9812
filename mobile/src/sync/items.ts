import type { Schemas } from '../api/types';
import type { LocalFile } from '../api/upload';
import { applyListEdit, type ListEdit } from '../shared/listEdits.generated';
import { listPathIds } from './requestIds';
import type { ShownWrite } from './types';

// The parts that `applyWrite` functions are made of.

interface Item {
  id: string;
}

/** Returns the item as it will be after `write`, or undefined if the write deletes it. */
export type ItemChange<Each> = (item: Each, write: ShownWrite) => Each | undefined;

export const EMPTY_PAGE = { items: [], nextCursor: null };

/** Calls `change` if the write's path has the item's id. */
export function changeItem<Each extends Item>(
  item: Each,
  write: ShownWrite,
  change: ItemChange<Each>,
): Each | undefined {
  return listPathIds(write.request).includes(item.id) ? change(item, write) : item;
}

/** Returns `items` itself if the write's path has none of their ids. */
export function changeItems<Each extends Item>(items: Each[], write: ShownWrite, change: ItemChange<Each>): Each[] {
  const pathIds = listPathIds(write.request);
  if (!items.some(({ id }) => pathIds.includes(id))) return items;
  return items.flatMap((item) => changeItem(item, write, change) ?? []);
}

/** Returns `items` itself if one of them has the id of `item`. */
export function addItem<Each extends Item>(items: Each[], item: Each, position: 'first' | 'last'): Each[] {
  if (items.some(({ id }) => id === item.id)) return items;
  return position === 'first' ? [item, ...items] : [...items, item];
}

/** Returns `list` itself if `items` are its items. */
export function replaceItems<List extends { items: unknown[] }>(list: List, items: List['items']): List {
  return items === list.items ? list : { ...list, items };
}

/** `isLocalFile` stays true for the result, because its `url` is empty. */
export function convertToMedia(file: LocalFile): Schemas['Media'] {
  return { width: null, height: null, durationSec: null, ...file, url: '', thumbnailUrl: null, thumbhash: null };
}

/** The media that `mediaId` names, among the write's files and `currentMedia`. */
export function findMedia(
  write: ShownWrite,
  mediaId: string | null | undefined,
  currentMedia: (Schemas['Media'] | null)[] = [],
): Schemas['Media'] | null {
  const file = write.files.find(({ id }) => id === mediaId);
  if (!file) return currentMedia.find((media) => media?.id === mediaId) ?? null;
  const uploadedId = write.uploads[file.id]?.mediaId;
  return currentMedia.find((media) => media?.id === uploadedId) ?? convertToMedia(file);
}

/** `currentMedia` after the edit of a `mediaIds` field. */
export function editMedia(
  write: ShownWrite,
  edit: ListEdit | undefined,
  currentMedia: Schemas['Media'][] = [],
): Schemas['Media'][] {
  const mediaIds = applyListEdit(
    currentMedia.map(({ id }) => id),
    edit,
  );
  return [...new Set(mediaIds.flatMap((id) => findMedia(write, id, currentMedia) ?? []))];
}

/** `currentPhoto` after the edit of a field that holds one media id. An undefined `mediaId` leaves it unchanged. */
export function editPhoto(
  write: ShownWrite,
  mediaId: string | null | undefined,
  currentPhoto: Schemas['Media'] | null,
): Schemas['Media'] | null {
  return mediaId === undefined ? currentPhoto : findMedia(write, mediaId, [currentPhoto]);
}
