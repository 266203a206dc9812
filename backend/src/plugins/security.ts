import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Security headers, signed cookies, and the limiter that a route turns on with `config.rateLimit`. */
export async function registerSecurity(app: FastifyInstance): Promise<void> {
  const { config } = app.context;
  // Built once: @fastify/helmet parses its options again for every request.
  const setSecurityHeaders = helmet({
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The guest page encodes voice notes with a WebAssembly module in a worker.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await app.register(cookie, { secret: config.signingSecret });
  await app.register(rateLimit, { global: false, hook: 'preHandler', allowList: () => !config.areRateLimitsEnabled });
}
