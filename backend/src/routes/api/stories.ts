import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getUserTranslator } from '../../i18n/recipients.js';
import { createPageSchema, emptySchema, familyParamsSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  answerChangesSchema,
  answerInputSchema,
  answerSchema,
  promptSchema,
  storyOverviewSchema,
} from '../../schemas/stories.js';
import { createAnswer, deleteAnswer, getAnswer, listAnswers, updateAnswer } from '../../services/stories/answers.js';
import { listPrompts } from '../../services/stories/prompts/index.js';
import { createPromptRequest, dismissPromptRequests, getStoryOverview } from '../../services/stories/questions.js';

const answerParamsSchema = z.object({ answerId: idSchema });

const storyRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getAnswer(context, userId, id) };

  app.get(
    '/prompts',
    { schema: { operationId: 'listPrompts', response: { 200: createPageSchema(promptSchema) } } },
    ({ userId }) => ({ items: listPrompts(getUserTranslator(context.database, userId)), nextCursor: null }),
  );

  app.get(
    '/families/:familyId/story-overview',
    {
      schema: {
        operationId: 'getStoryOverview',
        params: familyParamsSchema,
        querystring: z.object({ subjectPersonId: idSchema.optional() }),
        response: { 200: storyOverviewSchema },
      },
    },
    ({ userId, params, query }) => getStoryOverview(context, userId, params.familyId, query.subjectPersonId),
  );

  app.post(
    '/families/:familyId/prompt-requests',
    {
      schema: {
        operationId: 'createPromptRequest',
        params: familyParamsSchema,
        body: z.object({ promptId: idSchema, recipientId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params, body }) => {
      createPromptRequest(context, userId, params.familyId, body);
      return {};
    },
  );

  app.delete(
    '/families/:familyId/prompt-requests/:promptId',
    {
      schema: {
        operationId: 'dismissPromptRequests',
        params: familyParamsSchema.extend({ promptId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params }) => {
      dismissPromptRequests(context, userId, params.familyId, params.promptId);
      return {};
    },
  );

  app.get(
    '/families/:familyId/answers',
    {
      schema: {
        operationId: 'listAnswers',
        params: familyParamsSchema,
        querystring: pageQuerySchema.extend({ promptId: idSchema.optional(), subjectPersonId: idSchema.optional() }),
        response: { 200: createPageSchema(answerSchema) },
      },
    },
    ({ userId, params, query }) => listAnswers(context, userId, params.familyId, query),
  );

  app.post(
    '/families/:familyId/answers',
    {
      config,
      schema: {
        operationId: 'createAnswer',
        params: familyParamsSchema,
        body: answerInputSchema,
        response: { 200: answerSchema },
      },
    },
    ({ userId, params, body, createdId }) => createAnswer(context, userId, params.familyId, body, createdId),
  );

  app.get(
    '/answers/:answerId',
    { schema: { operationId: 'getAnswer', params: answerParamsSchema, response: { 200: answerSchema } } },
    ({ userId, params }) => getAnswer(context, userId, params.answerId),
  );

  app.patch(
    '/answers/:answerId',
    {
      config,
      schema: {
        operationId: 'updateAnswer',
        params: answerParamsSchema,
        body: answerChangesSchema,
        response: { 200: answerSchema },
      },
    },
    ({ userId, params, body }) => updateAnswer(context, userId, params.answerId, body),
  );

  app.delete(
    '/answers/:answerId',
    { schema: { operationId: 'deleteAnswer', params: answerParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteAnswer(context, userId, params.answerId);
      return {};
    },
  );
};

export default storyRoutes;
