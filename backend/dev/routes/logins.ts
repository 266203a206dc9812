import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { findUserByEmail } from '../../src/db/repositories/users.js';
import { createNotFoundError } from '../../src/errors.js';
import { createSession } from '../../src/services/accounts/sessions.js';
import { listMemberships } from '../../src/db/repositories/families.js';
import { DEMO_LOGINS } from '../demo/logins.js';

const loginDevRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get('/logins', () => ({ items: DEMO_LOGINS.filter(({ email }) => findUserByEmail(context.database, email)) }));

  app.post('/sessions', { schema: { body: z.object({ email: z.string() }) } }, ({ body }) => {
    const user = findUserByEmail(context.database, body.email);
    if (!user) throw createNotFoundError('user', body.email);
    const [membership] = listMemberships(context.database, user.id);
    return { ...membership, userId: user.id, token: createSession(context, user.id, 'Browser') };
  });
};

export default loginDevRoutes;
