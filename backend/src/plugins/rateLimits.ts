import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../errors.js';

interface RateLimit {
  /** Requests per `timeWindow` from one IP address. */
  perAddress: number;
  /** Requests per window for one account: the signed-in user, or else the `email` in the body. */
  perAccount: number;
  timeWindow: string;
}

function getAccountKey(request: FastifyRequest): string {
  const body = request.body as { email?: string; proof?: { email?: string } } | undefined;
  return request.userId || (body?.email ?? body?.proof?.email ?? request.ip);
}

/** A `preHandler`. Routes that share one also share its counts. */
export function createRateLimiter(
  app: FastifyInstance,
  { perAddress, perAccount, timeWindow }: RateLimit,
): (request: FastifyRequest) => Promise<void> {
  const checks = [
    app.createRateLimit({ max: perAddress, timeWindow }),
    app.createRateLimit({ max: perAccount, timeWindow, keyGenerator: getAccountKey }),
  ];
  return async (request) => {
    for (const check of checks) {
      const result = await check(request);
      if (!result.isAllowed && result.isExceeded) {
        throw new ApiError(
          429,
          'RATE_LIMITED',
          `The limit is ${result.max} requests in ${timeWindow}; retry in ${result.ttlInSeconds} seconds.`,
        );
      }
    }
  };
}

export const MAIL_RATE_LIMIT: RateLimit = { perAddress: 30, perAccount: 6, timeWindow: '1 hour' };
export const GUESS_RATE_LIMIT: RateLimit = { perAddress: 60, perAccount: 10, timeWindow: '15 minutes' };
