import { expect, it } from 'vitest';
import { createTestApp } from '../support/testApp.js';

it('serves /child-safety without a session, with the prohibition and supportEmail', async () => {
  const app = await createTestApp({ config: { supportEmail: 'safety@linden.example' } });

  const { body } = await app.anonymous.get('/child-safety');

  expect(body).toMatch(/Linden forbids child sexual abuse and exploitation.*mailto:safety@linden\.example/s);
});
