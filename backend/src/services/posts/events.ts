import { defineEvent } from '../../jobs/definitions.js';

interface PostAction {
  postId: string;
  /** The user who acted. */
  authorId: string;
}

export const postCreated = defineEvent<PostAction>('post.created');
export const postAudienceWidened = defineEvent<PostAction & { addedUserIds: string[] }>('post.audienceWidened');
export const postLiked = defineEvent<PostAction>('post.liked');
export const commentCreated = defineEvent<PostAction & { commentId: string }>('comment.created');
