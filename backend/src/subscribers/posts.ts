import type { FastifyPluginAsync } from 'fastify';
import { MINUTE_MS } from '../clock.js';
import { listMemberIds } from '../db/repositories/families.js';
import { findVisiblePost } from '../db/repositories/posts.js';
import { notifyUsers } from '../services/notifications/notify.js';
import { postCreated } from '../services/posts/events.js';

const POST_MERGE_WINDOW_MS = 30 * MINUTE_MS;

const postSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(postCreated, 'notifyAudience', ({ postId, authorId }) => {
    const post = findVisiblePost(context.database, { viewerId: authorId, id: postId });
    if (!post) return;
    notifyUsers(context, {
      kind: 'postCreated',
      group: 'family',
      familyId: post.familyId,
      recipientIds: listMemberIds(context.database, post.familyId),
      actorId: authorId,
      personId: post.authorPersonId,
      source: { type: 'post', id: postId },
      target: { type: 'post', id: postId },
      isMemory: Boolean(post.isMemory),
      merge: { key: `posts:${post.authorPersonId}`, withinMs: POST_MERGE_WINDOW_MS },
      digestCategory: 'posts',
    });
  });
};

export default postSubscribers;
