import type { FastifyPluginAsync } from 'fastify';
import { commentCreated, postAudienceWidened, postCreated, postLiked } from '../services/posts/events.js';
import { notifyAudience, notifyPostLiked, notifyCommentCreated } from '../services/posts/notifications.js';

const postSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;

  jobs.subscribe(postCreated, 'notifyAudience', (payload) => notifyAudience(context, payload));
  jobs.subscribe(postAudienceWidened, 'notifyAudience', (payload) => notifyAudience(context, payload));
  jobs.subscribe(postLiked, 'notifyAuthor', (payload) => notifyPostLiked(context, payload));
  jobs.subscribe(commentCreated, 'notifyParticipants', (payload) => notifyCommentCreated(context, payload));
};

export default postSubscribers;
