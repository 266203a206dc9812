import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { eventParamsSchema, eventSchema } from '../../schemas/events.js';
import { drawInputSchema, giftMatchSchema } from '../../schemas/giftDraws.js';
import { getEvent } from '../../services/events/presentEvent.js';
import { addParticipant, removeParticipant, runDraw } from '../../services/giftDraws/giftDraws.js';
import { revealMatch } from '../../services/giftDraws/reveal.js';

const giftDrawRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getEvent(context, userId, id) };
  const participantRoute = { params: eventParamsSchema.extend({ personId: idSchema }), response: { 200: eventSchema } };

  app.post(
    '/events/:eventId/draw',
    {
      config,
      schema: {
        operationId: 'runDraw',
        params: eventParamsSchema,
        body: drawInputSchema,
        response: { 200: eventSchema },
      },
    },
    ({ userId, params, body }) => runDraw(context, userId, params.eventId, body),
  );

  app.post(
    '/events/:eventId/reveal',
    {
      config: { isRepeatable: true },
      schema: {
        operationId: 'revealMatch',
        params: eventParamsSchema,
        body: z.object({ personId: idSchema.optional().describe('A managed profile. The default is the caller.') }),
        response: { 200: giftMatchSchema },
      },
    },
    ({ userId, params, body }) => revealMatch(context, userId, params.eventId, body.personId),
  );

  app.put(
    '/events/:eventId/draw/participants/:personId',
    { config, schema: { operationId: 'addDrawParticipant', ...participantRoute } },
    ({ userId, params }) => addParticipant(context, userId, params),
  );

  app.delete(
    '/events/:eventId/draw/participants/:personId',
    { config, schema: { operationId: 'removeDrawParticipant', ...participantRoute } },
    ({ userId, params }) => removeParticipant(context, userId, params),
  );
};

export default giftDrawRoutes;
