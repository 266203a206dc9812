import type { FastifyError, FastifyInstance } from 'fastify';
import { hasZodFastifySchemaValidationErrors, type ZodFastifySchemaValidationError } from 'fastify-type-provider-zod';
import { ApiError } from '../errors.js';
import { LIMITS } from '../limits.js';

const REPORTED_ISSUE_COUNT = 5;

function createValidationError(issues: ZodFastifySchemaValidationError[], part = 'request'): ApiError {
  const isPastLimit = issues.some(
    ({ keyword, params }) =>
      keyword === 'too_big' || (params.params as { code?: string } | undefined)?.code === 'LIMIT_EXCEEDED',
  );
  const descriptions = issues
    .slice(0, REPORTED_ISSUE_COUNT)
    .map((issue) => `${part}${issue.instancePath}: ${issue.message}`);
  return new ApiError(400, isPastLimit ? 'LIMIT_EXCEEDED' : 'INVALID_INPUT', descriptions.join('; '));
}

export function convertToApiError(error: FastifyError, bodyLimit: number = LIMITS.requestBodyBytes): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error))
    return createValidationError(error.validation, error.validationContext);
  if (error.statusCode === 413)
    return new ApiError(413, 'LIMIT_EXCEEDED', `The body exceeds the limit of ${bodyLimit} bytes.`);
  if (error.statusCode === 429) return new ApiError(429, 'RATE_LIMITED', error.message);
  if (error.statusCode && error.statusCode < 500) return new ApiError(error.statusCode, 'INVALID_INPUT', error.message);
  if (error.code === 'SQLITE_FULL' || error.code === 'ENOSPC') {
    return new ApiError(507, 'STORAGE_FULL', 'The server has no disk space left; nothing was saved.');
  }
  return new ApiError(500, 'INTERNAL_ERROR', 'The server failed to handle the request.');
}

export function registerErrorHandling(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, code, message } = convertToApiError(error, request.routeOptions.bodyLimit);
    if (statusCode >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed.');
    return reply.code(statusCode).type('application/json').send(JSON.stringify({ code, message }));
  });
  app.setNotFoundHandler((request, reply) =>
    reply.code(404).send({ code: 'NOT_FOUND', message: `No route matches this ${request.method} request.` }),
  );
}
