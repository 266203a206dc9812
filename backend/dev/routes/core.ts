import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { html } from '../../src/pages/html.js';
import { renderPage } from '../../src/pages/layout.js';
import { emailSchema, instantSchema, nameSchema, partialDateSchema, timeZoneSchema } from '../../src/schemas/common.js';
import type { DevDependencies } from '../dependencies.js';
import { createDevUser } from '../users.js';

const userSchema = z.object({
  email: emailSchema,
  name: nameSchema,
  birthDate: partialDateSchema.nullish(),
  timeZone: timeZoneSchema.optional(),
  familyId: z.string().optional(),
  familyName: nameSchema.optional(),
});

const coreDevRoutes: FastifyPluginAsyncZod<{ dependencies: DevDependencies }> = async (app, { dependencies }) => {
  const { context } = app;
  const { clock, mail, push } = dependencies;

  app.post('/users', { schema: { body: userSchema } }, async ({ body }) => {
    const user = createDevUser(context, body);
    await context.jobs.runDueJobs();
    return user;
  });

  app.post('/clock', { schema: { body: z.object({ now: instantSchema.nullable() }) } }, async ({ body }) => {
    await context.jobs.runDueJobs();
    clock.freeze(body.now);
    await context.jobs.runDueJobs();
    return { now: clock.now().toISOString() };
  });

  app.get('/mail', async (request, reply) => {
    await context.jobs.runDueJobs();
    if (!request.headers.accept?.includes('text/html')) return { items: mail.sent };
    const articles = mail.sent.toReversed().map(
      ({ to, subject, text }) =>
        html`<article class="card">
          <h2>${subject}</h2>
          <p class="muted">To ${to}</p>
          ${text.split('\n\n').map((paragraph) => html`<p>${paragraph}</p>`)}
          ${text.match(/https?:\S+/g)?.map((url) => html`<a class="button secondary" href="${url}">Open the link</a>`)}
        </article>`,
    );
    return renderPage(reply, {
      title: 'Sent mail',
      body: html`<h1>Sent mail (${articles.length})</h1>
        ${articles}`,
    });
  });

  app.get('/push', async () => {
    await context.jobs.runDueJobs();
    return { items: push.sent };
  });
};

export default coreDevRoutes;
