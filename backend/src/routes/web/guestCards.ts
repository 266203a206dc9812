import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../errors.js';
import { renderRefusalPage, renderSigningPage, renderThanksPage, type GuestFormState } from '../../pages/guestCard.js';
import { pageResponseSchema, renderPage } from '../../pages/layout.js';
import { convertToApiError } from '../../plugins/errors.js';
import { guestEntrySchema } from '../../schemas/cards.js';
import { emptySchema, idSchema } from '../../schemas/common.js';
import {
  addGuestEntry,
  CardMovedError,
  getGuestCard,
  storeGuestUpload,
  type Guest,
} from '../../services/cards/guests.js';

const DEVICE_COOKIE = 'guestDevice';
const COOKIE_LIFETIME_SEC = 30 * 24 * 60 * 60;

const params = z.object({ guestToken: idSchema });
const typedFieldsSchema = z.object({ guestName: z.string(), text: z.string() }).partial().catch({});

function getGuestToken(request: FastifyRequest): string {
  return params.parse(request.params).guestToken;
}

const WRITE_CONFIG = {
  isPublic: true,
  rateLimit: {
    max: 60,
    timeWindow: '10 minutes',
    keyGenerator: getGuestToken,
  },
};

function readDeviceId(request: FastifyRequest): string | null {
  return request.unsignCookie(request.cookies[DEVICE_COOKIE] ?? '').value;
}

function requireGuest(request: FastifyRequest): Guest {
  const deviceId = readDeviceId(request);
  if (!deviceId) throw new ApiError(403, 'COOKIE_REQUIRED', `The signed cookie "${DEVICE_COOKIE}" is missing.`);
  return { guestToken: getGuestToken(request), deviceId };
}

/** The page where someone without an account signs a card, and the two routes that its script calls. */
const guestCardRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  await app.register(formBody);
  app.addContentTypeParser('application/octet-stream', (_request, _payload, done) => done(null));

  function identifyGuest(request: FastifyRequest, reply: FastifyReply): Guest {
    const deviceId = readDeviceId(request) ?? randomUUID();
    const secure = context.config.publicUrl.startsWith('https:');
    const options = { path: '/sign', maxAge: COOKIE_LIFETIME_SEC, sameSite: 'lax' } as const;
    reply.setCookie(DEVICE_COOKIE, deviceId, { ...options, secure, signed: true, httpOnly: true });
    return { guestToken: getGuestToken(request), deviceId };
  }

  function renderForm(request: FastifyRequest, reply: FastifyReply, state: Partial<GuestFormState> = {}): string {
    const card = getGuestCard(context, identifyGuest(request, reply));
    if (card.remainingEntryCount === 0) return renderPage(reply, renderRefusalPage(request.t, 'DEVICE_LIMIT_REACHED'));
    return renderPage(reply, renderSigningPage(request.t, card, { ...state, entryId: randomUUID() }));
  }

  function sendRefusalPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
    const { statusCode, code } = convertToApiError(error);
    if (statusCode >= 500) request.log.error({ err: error }, 'The guest page failed.');
    const isLinkMalformed = error.validationContext === 'params';
    const opensOn = error instanceof CardMovedError ? error.opensOn : undefined;
    const page = renderRefusalPage(request.t, isLinkMalformed ? 'NOT_FOUND' : code, opensOn);
    return reply.code(statusCode).send(renderPage(reply, page));
  }

  const pageOptions = {
    config: { isPublic: true },
    schema: { params, response: pageResponseSchema },
    errorHandler: sendRefusalPage,
  };

  app.get('/sign/:guestToken', pageOptions, (request, reply) => renderForm(request, reply));

  app.get('/sign/:guestToken/thanks', pageOptions, (request, reply) => {
    const guest = identifyGuest(request, reply);
    return renderPage(reply, renderThanksPage(request.t, getGuestCard(context, guest), `/sign/${guest.guestToken}`));
  });

  // The form submission without JavaScript. An `ApiError` renders the form again with the submitted values.
  app.post(
    '/sign/:guestToken',
    {
      ...pageOptions,
      config: WRITE_CONFIG,
      schema: { ...pageOptions.schema, body: guestEntrySchema },
      attachValidation: true,
    },
    (request, reply) => {
      try {
        if (request.validationError) throw request.validationError;
        addGuestEntry(context, requireGuest(request), request.body);
      } catch (error) {
        const { statusCode, code } = convertToApiError(error as FastifyError);
        if (statusCode >= 500) throw error;
        reply.status(statusCode as 200);
        return renderForm(request, reply, { ...typedFieldsSchema.parse(request.body), errorCode: code });
      }
      reply.redirect(`/sign/${request.params.guestToken}/thanks`, 303);
      return undefined;
    },
  );

  app.post(
    '/sign/:guestToken/entries',
    { config: WRITE_CONFIG, schema: { params, body: guestEntrySchema, response: { 200: emptySchema } } },
    (request) => {
      addGuestEntry(context, requireGuest(request), request.body);
      return {};
    },
  );

  app.post(
    '/sign/:guestToken/uploads',
    {
      config: WRITE_CONFIG,
      schema: {
        params,
        querystring: z.object({ kind: z.enum(['photo', 'audio', 'video']), posterId: idSchema.optional() }),
        headers: z.looseObject({
          'content-type': z.literal('application/octet-stream'),
          'content-length': z.coerce.number().int().min(1),
        }),
        response: { 200: z.object({ mediaId: z.string() }) },
      },
    },
    async (request) => {
      const file = { ...request.query, bytes: request.headers['content-length'] };
      return { mediaId: await storeGuestUpload(context, requireGuest(request), file, request.raw) };
    },
  );
};

export default guestCardRoutes;
