import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRateLimiter } from '../../plugins/rateLimits.js';
import { printCheckSchema } from '../../schemas/printedPages.js';
import { createPageSchema, emptySchema, familyParamsSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  familyPhotoSchema,
  slideshowSchema,
  slideshowSourceSchema,
  yearbookChangesSchema,
  yearbookParamsSchema,
  yearbookSchema,
  yearbookSummarySchema,
} from '../../schemas/yearbooks.js';
import { checkPrintability } from '../../services/pdf/printCheck.js';
import { renderPdf } from '../../services/pdf/renderPdf.js';
import { getSlideshow } from '../../services/yearbooks/slideshow.js';
import { listFamilyPhotos } from '../../services/yearbooks/familyPhotos.js';
import {
  buildYearbookDocument,
  getYearbook,
  listYearbooks,
  updateYearbook,
} from '../../services/yearbooks/yearbooks.js';

const yearbookRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/families/:familyId/yearbooks',
    {
      schema: {
        operationId: 'listYearbooks',
        params: familyParamsSchema,
        response: { 200: z.object({ items: z.array(yearbookSummarySchema) }) },
      },
    },
    ({ userId, params }) => ({ items: listYearbooks(context, userId, params.familyId) }),
  );

  app.get(
    '/families/:familyId/yearbooks/:year',
    { schema: { operationId: 'getYearbook', params: yearbookParamsSchema, response: { 200: yearbookSchema } } },
    ({ userId, params }) => getYearbook(context, userId, params.familyId, params.year),
  );

  app.patch(
    '/families/:familyId/yearbooks/:year',
    {
      schema: {
        operationId: 'updateYearbook',
        params: yearbookParamsSchema,
        body: yearbookChangesSchema,
        response: { 200: emptySchema },
      },
    },
    ({ userId, params, body }) => {
      updateYearbook(context, userId, params.familyId, params.year, body);
      return {};
    },
  );

  app.get(
    '/families/:familyId/yearbooks/:year/pdf',
    {
      preHandler: createRateLimiter(app, { perAddress: 60, perAccount: 20, timeWindow: '10 minutes' }),
      schema: { operationId: 'downloadYearbook', params: yearbookParamsSchema, response: { 200: z.unknown() } },
    },
    async ({ userId, params: { familyId, year } }, reply) => {
      const pdf = await renderPdf(context, userId, buildYearbookDocument(getYearbook(context, userId, familyId, year)));
      reply.type('application/pdf').header('content-disposition', `attachment; filename="yearbook-${year}.pdf"`);
      return pdf;
    },
  );

  app.get(
    '/families/:familyId/yearbooks/:year/print-check',
    {
      schema: { operationId: 'checkYearbookPrint', params: yearbookParamsSchema, response: { 200: printCheckSchema } },
    },
    ({ userId, params }) =>
      checkPrintability(context, buildYearbookDocument(getYearbook(context, userId, params.familyId, params.year))),
  );

  app.get(
    '/families/:familyId/photos',
    {
      schema: {
        operationId: 'listFamilyPhotos',
        description: 'Photos that were posted to the whole family. `limit` counts posts.',
        params: familyParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(familyPhotoSchema) },
      },
    },
    ({ userId, params, query }) => listFamilyPhotos(context, userId, params.familyId, query),
  );

  app.get(
    '/families/:familyId/slideshow',
    {
      schema: {
        operationId: 'getSlideshow',
        params: familyParamsSchema,
        querystring: z.object({ source: slideshowSourceSchema.default('recent') }),
        response: { 200: slideshowSchema },
      },
    },
    ({ userId, params, query }) => getSlideshow(context, userId, params.familyId, query.source),
  );
};

export default yearbookRoutes;
