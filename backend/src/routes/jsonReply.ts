import type { FastifyReply } from 'fastify';

/** For a handler to return JSON that is already serialized. `Body` is the route's response type; nothing checks it. */
export function replyWithJson<Body>(reply: FastifyReply, json: Buffer | string): Body {
  reply.type('application/json; charset=utf-8');
  return json as Body;
}
