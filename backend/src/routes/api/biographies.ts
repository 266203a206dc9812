import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { RepeatedRequest } from '../../plugins/writes.js';
import { printCheckSchema } from '../../schemas/printedPages.js';
import { createPageSchema, familyParamsSchema } from '../../schemas/common.js';
import { personParamsSchema } from '../../schemas/people.js';
import {
  biographySchema,
  biographySummarySchema,
  chapterChangesSchema,
  reviewInputSchema,
  themeSchema,
} from '../../schemas/stories.js';
import { checkPrintability } from '../../services/pdf/printCheck.js';
import { renderPdf } from '../../services/pdf/renderPdf.js';
import { getBiography, listBiographies } from '../../services/stories/biographies.js';
import { buildBiographyBook } from '../../services/stories/biographyBook.js';
import { updateChapter } from '../../services/stories/chapters.js';
import { dismissChapterFlags, reviewChapter, startReview } from '../../services/stories/reviews.js';

const chapterParamsSchema = personParamsSchema.extend({ theme: themeSchema });

const biographyRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = {
    readResult: ({ userId, params }: RepeatedRequest<{ personId: string }>) =>
      getBiography(context, userId, params.personId),
  };

  app.get(
    '/families/:familyId/biographies',
    {
      schema: {
        operationId: 'listBiographies',
        params: familyParamsSchema,
        response: { 200: createPageSchema(biographySummarySchema) },
      },
    },
    ({ userId, params }) => ({ items: listBiographies(context, userId, params.familyId), nextCursor: null }),
  );

  app.get(
    '/people/:personId/biography',
    { schema: { operationId: 'getBiography', params: personParamsSchema, response: { 200: biographySchema } } },
    ({ userId, params }) => getBiography(context, userId, params.personId),
  );

  app.post(
    '/people/:personId/biography/review',
    {
      config,
      schema: { operationId: 'startBiographyReview', params: personParamsSchema, response: { 200: biographySchema } },
    },
    ({ userId, params }) => {
      startReview(context, userId, params.personId);
      return getBiography(context, userId, params.personId);
    },
  );

  app.patch(
    '/people/:personId/biography/chapters/:theme',
    {
      config,
      schema: {
        operationId: 'updateChapter',
        params: chapterParamsSchema,
        body: chapterChangesSchema,
        response: { 200: biographySchema },
      },
    },
    ({ userId, params, body }) => {
      updateChapter(context, userId, params, body);
      return getBiography(context, userId, params.personId);
    },
  );

  app.put(
    '/people/:personId/biography/chapters/:theme/review',
    {
      config,
      schema: {
        operationId: 'reviewChapter',
        params: chapterParamsSchema,
        body: reviewInputSchema,
        response: { 200: biographySchema },
      },
    },
    ({ userId, params, body }) => {
      reviewChapter(context, userId, params, body);
      return getBiography(context, userId, params.personId);
    },
  );

  app.delete(
    '/people/:personId/biography/chapters/:theme/flags',
    {
      config,
      schema: { operationId: 'dismissChapterFlags', params: chapterParamsSchema, response: { 200: biographySchema } },
    },
    ({ userId, params }) => {
      dismissChapterFlags(context, userId, params);
      return getBiography(context, userId, params.personId);
    },
  );

  app.get(
    '/people/:personId/biography/pdf',
    {
      schema: {
        operationId: 'downloadBiography',
        params: personParamsSchema,
        response: { 200: z.unknown().describe('A PDF file.') },
      },
    },
    async ({ userId, params }, reply) => {
      const book = buildBiographyBook(context, userId, params.personId);
      const pdf = await renderPdf(context, userId, book);
      reply.type('application/pdf').header('content-disposition', 'attachment; filename="life-story.pdf"');
      return pdf;
    },
  );

  app.get(
    '/people/:personId/biography/print-check',
    { schema: { operationId: 'checkBiographyPrint', params: personParamsSchema, response: { 200: printCheckSchema } } },
    ({ userId, params }) => checkPrintability(context, buildBiographyBook(context, userId, params.personId)),
  );
};

export default biographyRoutes;
