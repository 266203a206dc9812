import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import {
  eventInputSchema,
  eventChangesSchema,
  eventParamsSchema,
  eventSchema,
  rsvpAnswerSchema,
} from '../../schemas/events.js';
import { createEvent, updateEvent } from '../../services/events/planning.js';
import { cancelEvent, deleteEvent } from '../../services/events/removal.js';
import { getEvent } from '../../services/events/presentEvent.js';
import { setRsvp } from '../../services/events/rsvps.js';

const eventRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getEvent(context, userId, id) };
  const response = { 200: eventSchema };

  app.post(
    '/families/:familyId/events',
    { config, schema: { operationId: 'createEvent', params: familyParamsSchema, body: eventInputSchema, response } },
    ({ userId, params, body, createdId }) => createEvent(context, userId, params.familyId, body, createdId),
  );

  app.get(
    '/events/:eventId',
    { schema: { operationId: 'getEvent', params: eventParamsSchema, response } },
    ({ userId, params }) => getEvent(context, userId, params.eventId),
  );

  app.patch(
    '/events/:eventId',
    { config, schema: { operationId: 'updateEvent', params: eventParamsSchema, body: eventChangesSchema, response } },
    ({ userId, params, body }) => updateEvent(context, userId, params.eventId, body),
  );

  app.post(
    '/events/:eventId/cancel',
    { config, schema: { operationId: 'cancelEvent', params: eventParamsSchema, response } },
    ({ userId, params }) => cancelEvent(context, userId, params.eventId),
  );

  app.delete(
    '/events/:eventId',
    { schema: { operationId: 'deleteEvent', params: eventParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteEvent(context, userId, params.eventId);
      return {};
    },
  );

  app.put(
    '/events/:eventId/rsvps/:personId',
    {
      config,
      schema: {
        operationId: 'setRsvp',
        params: eventParamsSchema.extend({ personId: idSchema }),
        body: z.object({ answer: rsvpAnswerSchema }),
        response,
      },
    },
    ({ userId, params, body }) => setRsvp(context, userId, params, body.answer),
  );
};

export default eventRoutes;
