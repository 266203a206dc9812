import { join } from 'node:path';
import { FileStore } from '@tus/file-store';
import { Server as TusServer } from '@tus/server';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { findMedia } from '../../db/repositories/media.js';
import { createInvalidInputError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { toApiError } from '../../plugins/errors.js';
import { idSchema } from '../../schemas/common.js';
import { mediaKindSchema } from '../../schemas/media.js';
import { requireSession } from '../../services/accounts/sessions.js';
import { finishUpload, startUpload } from '../../services/media/uploads.js';

/** tus 1.0 resumable uploads. The upload's id is the media id. */
const uploadRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const { uploadDirectory } = context.mediaStorage;
  const datastore = new FileStore({ directory: uploadDirectory });
  const getUserId = (request: Request): string =>
    requireSession(context, request.headers.get('authorization')?.replace(/^Bearer /i, '') ?? '').userId;

  const tusServer = new TusServer({
    path: '/api/uploads',
    datastore,
    relativeLocation: true,
    maxSize: LIMITS.uploadBytes,
    namingFunction(request, metadata) {
      const kind = mediaKindSchema.safeParse(metadata?.kind);
      if (!kind.success) throw createInvalidInputError(`Upload-Metadata kind "${metadata?.kind}" is not a media kind.`);
      const bytes = Number(request.headers.get('upload-length'));
      return startUpload(context, { ownerId: getUserId(request), kind: kind.data, bytes });
    },
    async onIncomingRequest(request, mediaId) {
      if (findMedia(context.database, mediaId)?.ownerId !== getUserId(request))
        throw createNotFoundError('upload', mediaId);
    },
    async onUploadFinish(_request, upload) {
      await finishUpload(context, upload.id, join(uploadDirectory, upload.id));
      await datastore.remove(upload.id);
      return {};
    },
    onResponseError(_request, error) {
      if ('status_code' in error) return undefined;
      const { statusCode, code, message } = toApiError(error as FastifyError);
      return { status_code: statusCode, body: JSON.stringify({ code, message }) };
    },
  });

  async function handleUpload(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    reply.hijack();
    await tusServer.handle(request.raw, reply.raw);
  }

  const params = z.object({ mediaId: idSchema });
  const config = { isResponseSensitive: true };
  app.addContentTypeParser('application/offset+octet-stream', (_request, _payload, done) => done(null));
  app.post('/uploads', { config, schema: { operationId: 'createUpload', response: { 201: z.null() } } }, handleUpload);
  app.head(
    '/uploads/:mediaId',
    { schema: { operationId: 'getUploadOffset', params, response: { 200: z.null() } } },
    handleUpload,
  );
  app.patch(
    '/uploads/:mediaId',
    { config, schema: { operationId: 'appendUpload', params, response: { 204: z.null() } } },
    handleUpload,
  );
};

export default uploadRoutes;
