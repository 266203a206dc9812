import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { registerSerialization } from '../../src/plugins/serialization.js';

function requestResponse(response) {
  const app = Fastify();
  registerSerialization(app);
  const schema = z.object({ items: z.array(z.object({ name: z.string() })) });
  app.get('/', { schema: { response: { 200: schema } } }, () => response);
  return app.inject('/');
}

describe('response serialization', () => {
  it('drops a field that the schema does not declare', async () => {
    const response = await requestResponse({ items: [{ name: 'Scarf', claimerId: 'ben' }] });

    expect(response.json()).toEqual({ items: [{ name: 'Scarf' }] });
  });

  it('fails a response that does not match its schema', async () => {
    const response = await requestResponse({ items: [{ name: 7 }] });

    expect(response.statusCode).toBe(500);
  });
});
