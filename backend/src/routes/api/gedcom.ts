import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { createPageSchema, emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import {
  gedcomCommitSchema,
  gedcomImportSchema,
  gedcomPreviewSchema,
  gedcomUndoPreviewSchema,
  type GedcomPreview,
} from '../../schemas/gedcom.js';
import { commitImport } from '../../services/gedcom/commit.js';
import { createPreview, exportGedcom, listImports, requireImport } from '../../services/gedcom/imports.js';
import { previewUndo, undoImport } from '../../services/gedcom/undo.js';
import { waitForCallerTrees } from '../../services/people/treeLock.js';
import { replyWithJson } from '../jsonReply.js';

const importParamsSchema = z.object({ gedcomImportId: idSchema });
const MATCH_JSON_BYTES = 100;

const gedcomRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.post(
    '/families/:familyId/gedcom-imports',
    {
      bodyLimit: LIMITS.gedcomBytes,
      config: { isAsync: true, isRepeatable: true },
      schema: {
        operationId: 'createGedcomImport',
        description: 'The body is a .ged or .gdz file, as application/octet-stream.',
        params: familyParamsSchema,
        response: { 200: gedcomPreviewSchema },
      },
    },
    async ({ userId, params, body }, reply) => {
      const file = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      return replyWithJson<GedcomPreview>(reply, await createPreview(context, userId, params.familyId, file));
    },
  );

  app.get(
    '/families/:familyId/gedcom-imports',
    {
      schema: {
        operationId: 'listGedcomImports',
        params: familyParamsSchema,
        response: { 200: createPageSchema(gedcomImportSchema) },
      },
    },
    ({ userId, params }) => ({ items: listImports(context, userId, params.familyId), nextCursor: null }),
  );

  app.post(
    '/gedcom-imports/:gedcomImportId/commit',
    {
      bodyLimit: LIMITS.gedcomPersonCount * MATCH_JSON_BYTES,
      config: { isAsync: true, readResult: ({ userId }, id) => requireImport(context, userId, id) },
      schema: {
        operationId: 'commitGedcomImport',
        params: importParamsSchema,
        body: gedcomCommitSchema,
        response: { 200: gedcomImportSchema },
      },
    },
    async ({ userId, params, body }) => commitImport(context, userId, params.gedcomImportId, body.matches),
  );

  app.get(
    '/gedcom-imports/:gedcomImportId/undo-preview',
    {
      schema: {
        operationId: 'previewGedcomUndo',
        params: importParamsSchema,
        response: { 200: gedcomUndoPreviewSchema },
      },
    },
    async ({ userId, params }) => previewUndo(context, userId, params.gedcomImportId),
  );

  app.delete(
    '/gedcom-imports/:gedcomImportId',
    {
      preHandler: waitForCallerTrees,
      schema: { operationId: 'undoGedcomImport', params: importParamsSchema, response: { 200: emptySchema } },
    },
    ({ userId, params }) => {
      undoImport(context, userId, params.gedcomImportId);
      return {};
    },
  );

  app.get(
    '/families/:familyId/gedcom',
    { schema: { operationId: 'exportGedcom', params: familyParamsSchema, response: { 200: z.string() } } },
    async ({ userId, params }, reply) => {
      const file = await exportGedcom(context, userId, params.familyId);
      reply.type('text/vnd.familysearch.gedcom; charset=utf-8');
      reply.header('content-disposition', 'attachment; filename="family-tree.ged"');
      return file;
    },
  );
};

export default gedcomRoutes;
