import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { RepeatedRequest } from '../../plugins/writes.js';
import {
  calendarEntrySchema,
  calendarQuerySchema,
  calendarSubscriptionSchema,
  monthPhotoSchema,
  monthSchema,
} from '../../schemas/calendar.js';
import { familyParamsSchema, idSchema } from '../../schemas/common.js';
import { listCalendarEntries } from '../../services/calendar/entries.js';
import { clearMonthPhoto, getMonthPhoto, setMonthPhoto } from '../../services/calendar/monthPhotos.js';
import {
  createCalendarSubscription,
  getCalendarSubscription,
  revokeCalendarSubscription,
} from '../../services/calendar/subscriptions.js';

const calendarRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const monthPhotoConfig: FastifyContextConfig = {
    readResult: ({ userId, params }: RepeatedRequest<{ familyId: string; month: string }>) =>
      getMonthPhoto(context, userId, params.familyId, params.month),
  };
  const monthPhotoRoute = {
    params: familyParamsSchema.extend({ month: monthSchema }),
    response: { 200: monthPhotoSchema },
  };
  const subscriptionRoute = { params: familyParamsSchema, response: { 200: calendarSubscriptionSchema } };

  app.get(
    '/families/:familyId/calendar-entries',
    {
      schema: {
        operationId: 'listCalendarEntries',
        params: familyParamsSchema,
        querystring: calendarQuerySchema,
        response: { 200: z.object({ items: z.array(calendarEntrySchema) }) },
      },
    },
    ({ userId, params, query }) => ({ items: listCalendarEntries(context, userId, params.familyId, query) }),
  );

  app.get(
    '/families/:familyId/month-photos/:month',
    { schema: { operationId: 'getMonthPhoto', ...monthPhotoRoute } },
    ({ userId, params }) => getMonthPhoto(context, userId, params.familyId, params.month),
  );

  app.put(
    '/families/:familyId/month-photos/:month',
    {
      config: monthPhotoConfig,
      schema: { operationId: 'setMonthPhoto', ...monthPhotoRoute, body: z.object({ mediaId: idSchema }) },
    },
    ({ userId, params, body }) => setMonthPhoto(context, userId, params.familyId, { ...body, month: params.month }),
  );

  app.delete(
    '/families/:familyId/month-photos/:month',
    { config: monthPhotoConfig, schema: { operationId: 'clearMonthPhoto', ...monthPhotoRoute } },
    ({ userId, params }) => clearMonthPhoto(context, userId, params.familyId, params.month),
  );

  app.get(
    '/families/:familyId/calendar-subscription',
    { schema: { operationId: 'getCalendarSubscription', ...subscriptionRoute } },
    ({ userId, params }) => getCalendarSubscription(context, userId, params.familyId),
  );

  app.put(
    '/families/:familyId/calendar-subscription',
    {
      config: { isRepeatable: true },
      schema: { operationId: 'createCalendarSubscription', ...subscriptionRoute },
    },
    ({ userId, params }) => createCalendarSubscription(context, userId, params.familyId),
  );

  app.delete(
    '/families/:familyId/calendar-subscription',
    { config: { isRepeatable: true }, schema: { operationId: 'revokeCalendarSubscription', ...subscriptionRoute } },
    ({ userId, params }) => revokeCalendarSubscription(context, userId, params.familyId),
  );
};

export default calendarRoutes;
