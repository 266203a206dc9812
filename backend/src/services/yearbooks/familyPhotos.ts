import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import { listHiddenUserIds } from '../../db/repositories/blocks.js';
import {
  listMostLikedPhotoPosts,
  listPostsOfMedia,
  listRecentPhotoPosts,
  type PeriodParameters,
  type PhotoPostRow,
} from '../../db/repositories/familyPhotos.js';
import type { FamilyPhoto } from '../../schemas/yearbooks.js';
import { requireMember } from '../families/members.js';
import { loadMediaByResource } from '../media/attachments.js';
import { createExcerpt } from './printedPages.js';

// Yearbooks, keepsakes and the slideshow are shown to others than their owner, so they use only photos of posts with
// audience 'all'.

const CAPTION_LENGTH = 140;

/** The photos of each post, in the posts' order. */
export function loadPhotosByPost(context: Context, posts: PhotoPostRow[]): FamilyPhoto[][] {
  const postIds = posts.map((post) => post.id);
  const mediaByPost = loadMediaByResource(context, 'post', postIds);
  return posts.map(({ id, text, authorPersonId, createdAt }) => {
    const caption = createExcerpt(text, CAPTION_LENGTH);
    const photos = (mediaByPost.get(id) ?? []).filter((media) => media.kind === 'photo');
    return photos.map((photo) => ({ id: photo.id, photo, caption, authorPersonId, postedAt: createdAt }));
  });
}

/** `request.limit` counts posts, each of which can have several photos. */
export function listFamilyPhotos(
  context: Context,
  userId: string,
  familyId: string,
  request: PageRequest,
): Page<FamilyPhoto> {
  requireMember(context, userId, familyId);
  const posts = listRecentPhotoPosts(context.database, { viewerId: userId, familyId, ...toPageParameters(request) });
  const page = toPage(posts, request, (post) => post.createdAt);
  return { ...page, items: loadPhotosByPost(context, page.items).flat() };
}

/** Up to `photoCount` photos, by descending like count. Every post's first photo sorts before any post's second. */
export function listMostLikedPhotos(context: Context, period: PeriodParameters, photoCount: number): FamilyPhoto[] {
  const hasHiddenUsers = listHiddenUserIds(context.database, period.viewerId).length > 0;
  const posts = listMostLikedPhotoPosts(context.database, { ...period, rowLimit: photoCount, hasHiddenUsers });
  const rankedPhotos = loadPhotosByPost(context, posts)
    .flatMap((photos) => photos.map((photo, position) => ({ photo, position })))
    .sort((first, second) => first.position - second.position);
  return [...new Map(rankedPhotos.map(({ photo }) => [photo.id, photo])).values()].slice(0, photoCount);
}

/** Maps each of `mediaIds` to its photo, omitting those that are not in a post with audience 'all'. */
export function findFamilyPhotos(
  context: Context,
  userId: string,
  familyId: string,
  mediaIds: string[],
): Map<string, FamilyPhoto> {
  const posts = listPostsOfMedia(context.database, { viewerId: userId, familyId }, mediaIds);
  return new Map(
    loadPhotosByPost(context, posts)
      .flat()
      .map((photo) => [photo.id, photo]),
  );
}
