import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { readCalendarFeed } from '../../services/calendar/subscriptions.js';

const calendarFeedRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/calendars/:subscriptionId/:signature/linden.ics',
    {
      config: { isPublic: true },
      schema: { params: z.object({ subscriptionId: idSchema, signature: idSchema }), response: { 200: z.string() } },
    },
    ({ params }, reply) => {
      const feed = readCalendarFeed(app.context, params.subscriptionId, params.signature);
      reply.type('text/calendar; charset=utf-8').header('cache-control', 'private, no-store');
      return feed;
    },
  );
};

export default calendarFeedRoutes;
