import { describe, expect, it } from 'vitest';
import { createAccount, readMailCode, readMailLinkPath, readMailLinkToken } from '../support/mail.js';
import { createTestApp } from '../support/testApp.js';

const email = 'ann@example.com';
const password = 'correct horse';

const signUp = (app, body = {}) =>
  app.anonymous.post('/api/auth/sign-up', { email, password, hasAcceptedTerms: true, ...body });
const signIn = (app, body = {}) => app.anonymous.post('/api/auth/sign-in', { email, password, ...body });
const verifyCode = (app, code) => app.anonymous.post('/api/auth/verify-code', { email, code });

async function createAppWithCode() {
  const app = await createTestApp();
  await createAccount(app, email);
  await app.anonymous.post('/api/auth/codes', { email });
  return { app, code: readMailCode(app, email) };
}

describe('sign-up', () => {
  it('accepts the password after confirmation by link', async () => {
    const app = await createTestApp();
    const { body } = await signUp(app);

    await app.anonymous.post('/api/auth/confirm-email', { token: readMailLinkToken(app, email), ...body });

    expect((await signIn(app)).status).toBe(200);
  });

  it('returns isPasswordDropped for a confirmation on another device', async () => {
    const app = await createTestApp();
    await signUp(app);

    const { body } = await app.anonymous.post('/api/auth/confirm-email', { token: readMailLinkToken(app, email) });

    expect(body.isPasswordDropped).toBe(true);
  });

  it('accepts a password that is typed again on another device', async () => {
    const app = await createTestApp();
    await signUp(app);

    await app.anonymous.post('/api/auth/confirm-email', { token: readMailLinkToken(app, email), password });

    expect((await signIn(app)).status).toBe(200);
  });

  it('sets the password when the first device signs in after a confirmation on another', async () => {
    const app = await createTestApp();
    const { body } = await signUp(app);
    await app.anonymous.post('/api/auth/confirm-email', { token: readMailLinkToken(app, email) });
    await app.anonymous.post('/api/auth/codes', { email });

    await app.anonymous.post('/api/auth/verify-code', { email, code: readMailCode(app, email), ...body });

    expect((await signIn(app)).status).toBe(200);
  });

  it('refuses the password before confirmation', async () => {
    const app = await createTestApp();
    await signUp(app);

    expect((await signIn(app)).body.code).toBe('WRONG_CREDENTIALS');
  });

  it('requires the terms to be accepted', async () => {
    const app = await createTestApp();

    expect((await signUp(app, { hasAcceptedTerms: false })).status).toBe(400);
  });

  it('ignores the password of a third party’s sign-up when the owner confirms its link', async () => {
    const app = await createTestApp();
    await signUp(app, { password: 'stranger password' });

    await app.anonymous.post('/api/auth/confirm-email', { token: readMailLinkToken(app, email) });

    expect((await signIn(app, { password: 'stranger password' })).body.code).toBe('WRONG_CREDENTIALS');
  });

  it('keeps the owner’s code valid after a third party signs up with the same email', async () => {
    const app = await createTestApp();
    await signUp(app);
    const ownerCode = readMailCode(app, email);
    await signUp(app, { password: 'stranger password' });

    expect((await verifyCode(app, ownerCode)).status).toBe(200);
  });

  it('leaves an existing account’s password unchanged', async () => {
    const app = await createTestApp();
    await createAccount(app, email, password);

    await createAccount(app, email, 'another password');

    expect((await signIn(app)).status).toBe(200);
  });

  it('keeps the link token valid after a GET of the link', async () => {
    const app = await createTestApp();
    await signUp(app);
    await app.anonymous.get(readMailLinkPath(app, email));

    const response = await app.anonymous.post('/api/auth/confirm-email', { token: readMailLinkToken(app, email) });

    expect(response.status).toBe(200);
  });
});

describe('sign-in', () => {
  it('ignores the case and surrounding spaces of the address', async () => {
    const app = await createTestApp();
    await createAccount(app, email, password);

    expect((await signIn(app, { email: ' Ann@Example.COM ' })).status).toBe(200);
  });

  it('stores an Argon2id hash', async () => {
    const app = await createTestApp();
    await createAccount(app, email, password);

    expect(app.database.pluck('SELECT password_hash FROM credentials')[0]).toMatch(/^\$argon2id\$/);
  });

  it('stores no plaintext session token', async () => {
    const app = await createTestApp();
    const { token } = await createAccount(app, email);

    expect(app.database.connection.serialize().includes(token)).toBe(false);
  });

  it.each(['/api/auth/codes', '/api/auth/password-resets', '/api/auth/sign-in'])(
    'answers %s alike for known and unknown addresses',
    async (path) => {
      const app = await createTestApp();
      await createAccount(app, email, password);

      const known = await app.anonymous.post(path, { email, password: 'wrong' });
      const unknown = await app.anonymous.post(path, { email: 'nobody@example.com', password: 'wrong' });

      expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
    },
  );

  it('limits password attempts for one account across network addresses', async () => {
    const app = await createTestApp({ config: { areRateLimitsEnabled: true } });
    const signInFromAddress = (index) =>
      app.anonymous.post('/api/auth/sign-in', { email, password }, { 'x-forwarded-for': `203.0.113.${index}` });
    for (let index = 0; index < 10; index++) await signInFromAddress(index);

    expect((await signInFromAddress(10)).body.code).toBe('RATE_LIMITED');
  });

  it('limits code requests from one network address across accounts', async () => {
    const app = await createTestApp({ config: { areRateLimitsEnabled: true } });
    const requestCode = (index) => app.anonymous.post('/api/auth/codes', { email: `user${index}@example.com` });
    for (let index = 0; index < 30; index++) await requestCode(index);

    expect((await requestCode(30)).body.code).toBe('RATE_LIMITED');
  });
});

describe('sign-in codes', () => {
  it('accepts a code typed with spaces', async () => {
    const { app, code } = await createAppWithCode();

    expect((await verifyCode(app, `${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(200);
  });

  it('refuses a second use', async () => {
    const { app, code } = await createAppWithCode();
    await verifyCode(app, code);

    expect((await verifyCode(app, code)).body.code).toBe('WRONG_CODE');
  });

  it('refuses a code after 10 minutes', async () => {
    const { app, code } = await createAppWithCode();
    await app.setTime('2027-06-01T12:10:00Z');

    expect((await verifyCode(app, code)).body.code).toBe('WRONG_CODE');
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    const { app, code } = await createAppWithCode();
    for (let index = 0; index < wrongCount; index++) await verifyCode(app, 'wrong');

    expect((await verifyCode(app, code)).status).toBe(expectedStatus);
  });
});

describe('password reset', () => {
  async function resetPassword() {
    const app = await createTestApp();
    const account = await createAccount(app, email, password);
    await app.anonymous.post('/api/auth/password-resets', { email });
    await app.anonymous.post('/api/auth/reset-password', {
      proof: { token: readMailLinkToken(app, email) },
      password: 'new password',
    });
    return { app, account };
  }

  it('sets the new password', async () => {
    const { app } = await resetPassword();

    expect((await signIn(app, { password: 'new password' })).status).toBe(200);
  });

  it('revokes the other sessions', async () => {
    const { account } = await resetPassword();

    expect((await account.get('/api/account')).status).toBe(401);
  });
});
