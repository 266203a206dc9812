import { isAsyncFunction } from 'node:util/types';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { getTimestamp } from '../clock.js';
import type { Context } from '../context.js';
import { findIdempotencyRecord, insertIdempotencyRecord } from '../db/repositories/idempotency.js';
import { ApiError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { hashToken } from '../tokens.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Keeps the response out of the idempotency records, for one that holds a credential or a secret. */
    isResponseSensitive?: boolean;
  }
}

const WRITE_METHODS = ['POST', 'PUT', 'PATCH', 'DELETE'];

function readKey(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key']?.toString();
  if (key && key.length > LIMITS.idempotencyKeyLength) {
    throw new ApiError(
      400,
      'LIMIT_EXCEEDED',
      `Idempotency-Key length ${key.length} exceeds ${LIMITS.idempotencyKeyLength}.`,
    );
  }
  return key;
}

// The body is left out: a retried write may have uploaded its files again, under new media ids.
function hashRequest(request: FastifyRequest): string {
  return hashToken(`${request.method} ${request.url}`);
}

function replayResponse(context: Context, key: string, request: FastifyRequest, reply: FastifyReply): unknown {
  const record = findIdempotencyRecord(context.database, { userId: request.userId, key });
  if (!record) return undefined;
  if (record.requestHash !== hashRequest(request)) {
    throw new ApiError(409, 'IDEMPOTENCY_KEY_REUSED', `Idempotency-Key "${key}" was used for another operation.`);
  }
  reply.code(record.statusCode);
  return JSON.parse(record.response);
}

function recordResponse(
  context: Context,
  key: string,
  request: FastifyRequest,
  reply: FastifyReply,
  response: unknown,
): unknown {
  insertIdempotencyRecord(context.database, {
    userId: request.userId,
    key,
    requestHash: hashRequest(request),
    statusCode: reply.statusCode,
    response: JSON.stringify(response),
    createdAt: getTimestamp(context.clock),
  });
  return response;
}

/**
 * Wraps every authenticated write so that a repeated `Idempotency-Key` returns the first response. A
 * synchronous handler commits together with its record; a repeat of a running `async` one gets a 409.
 */
export function registerIdempotency(app: FastifyInstance): void {
  const { context } = app;
  const runningKeys = new Set<string>();

  app.addHook('onRoute', (route) => {
    if (!WRITE_METHODS.includes(String(route.method)) || route.config?.isPublic || route.config?.isResponseSensitive)
      return;
    const { handler } = route;

    function runSynchronously(request: FastifyRequest, reply: FastifyReply): unknown {
      const key = readKey(request);
      if (!key) return handler.call(app, request, reply);
      return (
        replayResponse(context, key, request, reply) ??
        recordResponse(context, key, request, reply, handler.call(app, request, reply))
      );
    }

    async function runAsynchronously(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
      const key = readKey(request);
      if (!key) return handler.call(app, request, reply);
      const runningKey = `${request.userId}:${key}`;
      if (runningKeys.has(runningKey)) {
        throw new ApiError(409, 'REQUEST_IN_PROGRESS', `The request with Idempotency-Key "${key}" is still running.`);
      }
      runningKeys.add(runningKey);
      try {
        return (
          replayResponse(context, key, request, reply) ??
          recordResponse(context, key, request, reply, await handler.call(app, request, reply))
        );
      } finally {
        runningKeys.delete(runningKey);
      }
    }

    route.handler = isAsyncFunction(handler)
      ? runAsynchronously
      : (request, reply) => context.groupCommit(() => runSynchronously(request, reply));
  });
}
