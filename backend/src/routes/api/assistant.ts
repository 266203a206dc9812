import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { listSuggestions } from '../../services/assistant/suggestions.js';

const assistantRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/conversations/:conversationId/assistant-suggestions',
    {
      schema: {
        operationId: 'listAssistantSuggestions',
        params: z.object({ conversationId: idSchema }),
        response: { 200: z.object({ items: z.array(z.string()) }) },
      },
    },
    ({ userId, params }) => ({ items: listSuggestions(app.context, userId, params.conversationId) }),
  );
};

export default assistantRoutes;
