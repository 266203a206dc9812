import formBody from '@fastify/formbody';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { html } from '../../src/pages/html.js';
import { renderPage, type PageContent } from '../../src/pages/layout.js';
import { formatCents } from '../../src/shared/money.js';
import type { DevDependencies } from '../dependencies.js';

const EXPIRED_PAGE: PageContent = {
  title: 'This checkout has expired',
  body: html`<section class="card centered">
    <h1>This checkout has expired</h1>
    <p>Go back to Linden and tap Pay again.</p>
  </section>`,
};

function createCheckoutPage(checkout: { description: string; totalCents: number }, isDeclined: boolean): PageContent {
  return {
    title: 'Test checkout',
    body: html`<form class="card centered" method="post">
      <h1>${formatCents(checkout.totalCents)}</h1>
      <p>${checkout.description}</p>
      <p class="muted">This test checkout stands in for the card processor. No money moves.</p>
      ${isDeclined && html`<p class="error" role="alert">The card was declined.</p>`}
      <button class="button" name="card" value="accepted">Pay with a good card</button>
      <button class="button secondary" name="card" value="declined">Pay with a declined card</button>
    </form>`,
  };
}

/** The fake store, and the fake card processor's checkout page. */
const commerceDevRoutes: FastifyPluginAsyncZod<{ dependencies: DevDependencies }> = async (app, { dependencies }) => {
  const { appStore, payments } = dependencies.commerce;
  const params = z.object({ checkoutId: z.string() });
  await app.register(formBody);

  app.post(
    '/store-purchases',
    { schema: { body: z.object({ productId: z.string(), accountToken: z.string() }) } },
    ({ body }) => ({ token: appStore.sellSubscription(body.productId, body.accountToken) }),
  );

  app.get('/checkouts/:checkoutId', { schema: { params } }, (request, reply) => {
    const checkout = payments.checkouts.get(request.params.checkoutId);
    return renderPage(reply, checkout && !checkout.isExpired ? createCheckoutPage(checkout, false) : EXPIRED_PAGE);
  });

  app.post(
    '/checkouts/:checkoutId',
    { schema: { params, body: z.object({ card: z.enum(['accepted', 'declined']) }) } },
    async ({ params: { checkoutId }, body }, reply) => {
      const checkout = payments.checkouts.get(checkoutId);
      if (!checkout || checkout.isExpired) return renderPage(reply, EXPIRED_PAGE);
      if (body.card === 'declined') return renderPage(reply, createCheckoutPage(checkout, true));
      await app.inject({ method: 'POST', ...payments.createWebhookRequest(checkoutId) });
      return reply.redirect(new URL(checkout.returnUrl).pathname, 303);
    },
  );
};

export default commerceDevRoutes;
