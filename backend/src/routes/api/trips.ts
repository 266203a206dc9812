import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import {
  tripInputSchema,
  tripChangesSchema,
  tripItemInputSchema,
  tripItemChangesSchema,
  tripItemSchema,
  tripSchema,
} from '../../schemas/trips.js';
import { leaveTrip } from '../../services/trips/travellers.js';
import { createTripItem, deleteTripItem, getTripItem, updateTripItem } from '../../services/trips/tripItems.js';
import { createTrip, deleteTrip, getTrip, updateTrip } from '../../services/trips/trips.js';

const tripRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const tripConfig: FastifyContextConfig = { readResult: ({ userId }, id) => getTrip(context, userId, id) };
  const itemConfig: FastifyContextConfig = { readResult: ({ userId }, id) => getTripItem(context, userId, id) };
  const tripRoute = { params: z.object({ tripId: idSchema }), response: { 200: tripSchema } };
  const itemRoute = { params: z.object({ tripItemId: idSchema }), response: { 200: tripItemSchema } };

  app.post(
    '/families/:familyId/trips',
    {
      config: tripConfig,
      schema: { operationId: 'createTrip', ...tripRoute, params: familyParamsSchema, body: tripInputSchema },
    },
    ({ userId, params, body, createdId }) => createTrip(context, userId, params.familyId, body, createdId),
  );

  app.get('/trips/:tripId', { schema: { operationId: 'getTrip', ...tripRoute } }, ({ userId, params }) =>
    getTrip(context, userId, params.tripId),
  );

  app.patch(
    '/trips/:tripId',
    { config: tripConfig, schema: { operationId: 'updateTrip', ...tripRoute, body: tripChangesSchema } },
    ({ userId, params, body }) => updateTrip(context, userId, params.tripId, body),
  );

  app.delete(
    '/trips/:tripId',
    { schema: { operationId: 'deleteTrip', ...tripRoute, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteTrip(context, userId, params.tripId);
      return {};
    },
  );

  app.delete(
    '/trips/:tripId/travellers/:personId',
    {
      schema: {
        operationId: 'leaveTrip',
        params: tripRoute.params.extend({ personId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params }) => {
      leaveTrip(context, userId, params.tripId, params.personId);
      return {};
    },
  );

  app.post(
    '/trips/:tripId/items',
    {
      config: itemConfig,
      schema: { operationId: 'createTripItem', ...itemRoute, params: tripRoute.params, body: tripItemInputSchema },
    },
    ({ userId, params, body, createdId }) => createTripItem(context, userId, params.tripId, body, createdId),
  );

  app.get('/trip-items/:tripItemId', { schema: { operationId: 'getTripItem', ...itemRoute } }, ({ userId, params }) =>
    getTripItem(context, userId, params.tripItemId),
  );

  app.patch(
    '/trip-items/:tripItemId',
    { config: itemConfig, schema: { operationId: 'updateTripItem', ...itemRoute, body: tripItemChangesSchema } },
    ({ userId, params, body }) => updateTripItem(context, userId, params.tripItemId, body),
  );

  app.delete(
    '/trip-items/:tripItemId',
    { schema: { operationId: 'deleteTripItem', ...itemRoute, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteTripItem(context, userId, params.tripItemId);
      return {};
    },
  );
};

export default tripRoutes;
