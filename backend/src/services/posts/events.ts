import { defineEvent } from '../../jobs/definitions.js';

export const postCreated = defineEvent<{ postId: string; authorId: string }>('post.created');
