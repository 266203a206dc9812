import { Server as TusServer } from '@tus/server';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createInvalidInputError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { convertToApiError } from '../../plugins/errors.js';
import { idSchema } from '../../schemas/common.js';
import { mediaKindSchema } from '../../schemas/media.js';
import { requireSession } from '../../services/accounts/sessions.js';
import { startUpload } from '../../services/media/uploads.js';
import { UploadStore } from '../../services/media/uploadStore.js';

const uploadMetadataSchema = z.object({ kind: mediaKindSchema, posterId: idSchema.optional() });

/** The codes of tus's own refusals. At 409 the client asks for the offset again. */
const TUS_ERROR_CODES: Record<number, string> = {
  404: 'NOT_FOUND',
  409: 'REQUEST_IN_PROGRESS',
  413: 'FILE_TOO_LARGE',
  500: 'INTERNAL_ERROR',
};

/** tus 1.0 resumable uploads. The upload's id is the media id. */
const uploadRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const datastore = new UploadStore(context);
  const getUserId = (request: Request): string =>
    requireSession(context, request.headers.get('authorization')?.replace(/^Bearer /i, '') ?? '').userId;

  function createUpload(request: Request, metadata: unknown): string {
    const { data, error } = uploadMetadataSchema.safeParse(metadata);
    if (error) throw createInvalidInputError(`Upload-Metadata is invalid: ${z.prettifyError(error)}`);
    const bytes = Number(request.headers.get('upload-length'));
    return startUpload(context, { ...data, ownerId: getUserId(request), bytes });
  }

  function describeFailure(error: Error | { status_code: number; body: string }): {
    status_code: number;
    body: string;
  } {
    const { statusCode, code, message } =
      'status_code' in error
        ? {
            statusCode: error.status_code,
            code: TUS_ERROR_CODES[error.status_code] ?? 'INVALID_INPUT',
            message: error.body.trim(),
          }
        : convertToApiError(error as FastifyError);
    if (statusCode >= 500) app.log.error({ err: error }, 'Upload failed.');
    return { status_code: statusCode, body: JSON.stringify({ code, message }) };
  }

  const tusServer = new TusServer({
    path: '/api/uploads',
    datastore,
    relativeLocation: true,
    maxSize: LIMITS.uploadBytes,
    namingFunction: createUpload,
    onIncomingRequest: async (request, mediaId) => datastore.requireOwnUpload(getUserId(request), mediaId),
    onUploadFinish: (_request, upload) => datastore.completeUpload(upload.id).then(() => ({})),
    onResponseError: (_request, error) => describeFailure(error),
  });

  async function handleUpload(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    reply.hijack();
    await tusServer.handle(request.raw, reply.raw);
  }

  const params = z.object({ mediaId: idSchema });
  const config = { isAsync: true, isRepeatable: true } as const;
  app.addContentTypeParser('application/offset+octet-stream', (_request, _payload, done) => done(null));
  app.post('/uploads', { config, schema: { operationId: 'createUpload', response: { 201: z.null() } } }, handleUpload);
  app.options('/uploads', { config: { isPublic: true }, schema: { hide: true } }, handleUpload);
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
