import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { SessionRow } from '../db/repositories/sessions.js';
import { ApiError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { emptySchema } from '../schemas/common.js';
import {
  createResourceId,
  findResultId,
  readAppliedResult,
  recordWrite,
  type KeyedWrite,
} from '../services/writes/idempotency.js';

/** A request whose `Idempotency-Key` was applied before. A route annotates `Params` if it reads them. */
export interface RepeatedRequest<Params = unknown> {
  userId: string;
  session: SessionRow;
  params: Params;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Runs the handler outside a transaction. Without it, a write's handler that returns a promise throws. */
    isAsync?: true;
    /** Answers a repeated `Idempotency-Key` with the result as the caller may see it now. */
    readResult?(request: RepeatedRequest, resultId: string): unknown;
    /** The response's field that holds `resultId`. The default is "id". */
    resultIdField?: string;
    /** Ignores `Idempotency-Key`, for a write that is safe to run again. */
    isRepeatable?: true;
  }

  interface FastifyRequest {
    /** The id for the resource that this write creates. */
    readonly createdId: string;
  }

  interface FastifyInstance {
    /** Throws REQUEST_IN_PROGRESS while an `isAsync` handler runs with this `Idempotency-Key`. */
    assertWriteIsNotRunning(userId: string, key: string): void;
  }
}

const WRITE_METHODS = ['POST', 'PUT', 'PATCH', 'DELETE'];

function readKey(request: FastifyRequest): string | undefined {
  const key = request.routeOptions.config.isRepeatable ? undefined : request.headers['idempotency-key']?.toString();
  if (key && key.length > LIMITS.idempotencyKeyLength) {
    const message = `Idempotency-Key length ${key.length} exceeds ${LIMITS.idempotencyKeyLength}.`;
    throw new ApiError(400, 'LIMIT_EXCEEDED', message);
  }
  return key;
}

function readKeyedWrite(request: FastifyRequest): KeyedWrite | undefined {
  const key = readKey(request);
  return key ? { userId: request.userId, key, operation: `${request.method} ${request.url}` } : undefined;
}

function assertRepeatIsDeclared({ config, schema }: RouteOptions): void {
  const isResponseEmpty = (schema?.response as Record<number, unknown> | undefined)?.[200] === emptySchema;
  if (!isResponseEmpty && !config?.readResult && !config?.isRepeatable) {
    throw new Error(`Write operation "${schema?.operationId}" needs config.readResult or config.isRepeatable.`);
  }
}

/**
 * Wraps every authenticated API write so that it is applied once for each `Idempotency-Key`. The handler commits together
 * with its idempotency record, unless the route sets `isAsync`.
 */
export function registerWrites(app: FastifyInstance): void {
  const { context } = app;
  const runningKeys = new Set<string>();

  app.decorate('assertWriteIsNotRunning', (userId: string, key: string) => {
    if (runningKeys.has(`${userId}:${key}`)) {
      throw new ApiError(409, 'REQUEST_IN_PROGRESS', `The request with Idempotency-Key "${key}" is still running.`);
    }
  });
  app.decorateRequest('createdId', {
    getter() {
      return createResourceId(this.userId, readKey(this));
    },
  });

  app.addHook('onRoute', (route) => {
    const isApiWrite = route.url.startsWith('/api/') && WRITE_METHODS.includes(String(route.method));
    if (!isApiWrite || route.config?.isPublic) return;
    assertRepeatIsDeclared(route);
    const { handler, config: { isAsync, readResult = () => ({}), resultIdField = 'id' } = {} } = route;

    function replayWrite(write: KeyedWrite, request: FastifyRequest): unknown {
      const resultId = findResultId(context, write);
      return resultId === undefined ? undefined : readAppliedResult(write.key, () => readResult(request, resultId));
    }

    function recordResponse(write: KeyedWrite, response: unknown): unknown {
      recordWrite(context, write, (response as Record<string, string | undefined>)[resultIdField]);
      return response;
    }

    function runInTransaction(request: FastifyRequest, reply: FastifyReply): unknown {
      const write = readKeyedWrite(request);
      if (!write) return handler.call(app, request, reply);
      return replayWrite(write, request) ?? recordResponse(write, handler.call(app, request, reply));
    }

    async function runAsynchronously(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
      const write = readKeyedWrite(request);
      if (!write) return handler.call(app, request, reply);
      app.assertWriteIsNotRunning(write.userId, write.key);
      runningKeys.add(`${write.userId}:${write.key}`);
      try {
        return replayWrite(write, request) ?? recordResponse(write, await handler.call(app, request, reply));
      } finally {
        runningKeys.delete(`${write.userId}:${write.key}`);
      }
    }

    route.handler = isAsync
      ? runAsynchronously
      : (request, reply) => context.groupCommit(() => runInTransaction(request, reply));
  });
}
