import { describe, expect, it } from 'vitest';
import { confirmIdentityByCode, findLastMail, readMailCode } from '../support/mail.js';
import { createTestFamily } from '../support/testApp.js';

describe('account settings', () => {
  it('saves the theme to the account', async () => {
    const { ann } = await createTestFamily();

    await ann.patch('/api/account', { theme: 'warm' });

    expect((await ann.get('/api/account')).body.theme).toBe('warm');
  });

  it('refuses a password change without a confirmed identity', async () => {
    const { ann } = await createTestFamily();

    expect((await ann.put('/api/account/password', { password: 'new password' })).body.code).toBe(
      'IDENTITY_CONFIRMATION_REQUIRED',
    );
  });

  it('changes the password after a confirmed identity', async () => {
    const { app, ann } = await createTestFamily();
    await confirmIdentityByCode(app, ann);

    await ann.put('/api/account/password', { password: 'new password' });

    expect((await app.anonymous.post('/api/auth/sign-in', { email: ann.email, password: 'new password' })).status).toBe(
      200,
    );
  });

  it('changes the email with the code sent to the new address', async () => {
    const { app, ann } = await createTestFamily();
    await confirmIdentityByCode(app, ann);
    await ann.post('/api/account/email-changes', { email: 'new@example.com' });

    await ann.put('/api/account/email', { email: 'new@example.com', code: readMailCode(app, 'new@example.com') });

    expect((await ann.get('/api/account')).body.email).toBe('new@example.com');
  });

  it('sends no code to an address that another account uses', async () => {
    const { app, ann, ben } = await createTestFamily();
    await confirmIdentityByCode(app, ann);

    await ann.post('/api/account/email-changes', { email: ben.email });

    expect(findLastMail(app, ben.email).text).not.toMatch(/\d{6}/);
  });

  it('refuses a change to the current address', async () => {
    const { app, ann } = await createTestFamily();
    await confirmIdentityByCode(app, ann);

    expect((await ann.post('/api/account/email-changes', { email: ann.email })).body.code).toBe('EMAIL_UNCHANGED');
  });

  it('lists the current device before a newer one', async () => {
    const { app, ann } = await createTestFamily();
    await app.setTime('2040-01-01T00:00:00Z');
    await app.anonymous.post('/dev/sessions', { email: ann.email });

    const { body: sessions } = await ann.get('/api/sessions');

    expect(sessions.items.map((session) => session.isCurrent)).toEqual([true, false]);
  });

  it('revokes the session of another device', async () => {
    const { app, ann } = await createTestFamily();
    const { body: otherDevice } = await app.anonymous.post('/dev/sessions', { email: ann.email });
    const { body: sessions } = await ann.get('/api/sessions');

    await ann.delete(`/api/sessions/${sessions.items.find((session) => !session.isCurrent).id}`);

    expect((await app.createClient(otherDevice.token).get('/api/account')).status).toBe(401);
  });

  it('ends the session at sign-out', async () => {
    const { ann } = await createTestFamily();

    await ann.post('/api/auth/sign-out');

    expect((await ann.get('/api/account')).status).toBe(401);
  });
});

describe('blocks', () => {
  it('lists a block for the blocker only', async () => {
    const { ann, ben } = await createTestFamily();

    await ann.put(`/api/blocks/${ben.userId}`);

    expect((await ann.get('/api/blocks')).body.items).toMatchObject([{ name: 'Ben' }]);
    expect((await ben.get('/api/blocks')).body.items).toEqual([]);
  });

  it('shows posts again after unblocking', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    await ben.post(`${familyPath}/posts`, { text: 'Hello', audience: 'all' });
    await ann.put(`/api/blocks/${ben.userId}`);

    await ann.delete(`/api/blocks/${ben.userId}`);

    expect((await ann.get(`${familyPath}/posts`)).body.items).toHaveLength(1);
  });

  it('answers 404 for a user from another family', async () => {
    const { ann, outsider } = await createTestFamily();

    expect((await ann.put(`/api/blocks/${outsider.userId}`)).status).toBe(404);
  });
});
