import { describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { createEnvironment, startServer } from '../support/productionServer.js';
import { startSmtpServer } from '../support/smtp.js';

const WAIT_OPTIONS = { timeout: 25_000 };
const CARD_SUBJECT = 'Your birthday card is here';

function listSubjects(inbox, address) {
  return inbox.mails.filter(({ to }) => to.text === address).map(({ subject }) => subject);
}

async function signUp({ sendRequest }, inbox, email) {
  const challenge = await sendRequest('/api/auth/sign-up', { body: { email, hasAcceptedTerms: true } });
  const mail = await vi.waitUntil(() => inbox.mails.find(({ to }) => to.text === email), WAIT_OPTIONS);
  const [code] = mail.text.match(/^\d{6}$/m);
  return (await sendRequest('/api/auth/verify-code', { body: { ...challenge, email, code } })).token;
}

/** A production server with one member, Ann, whose birthday is in three days. */
async function startFamily() {
  const { inbox, smtpUrl } = await startSmtpServer();
  const env = createEnvironment({ SMTP_URL: smtpUrl });
  const server = await startServer(env);
  const token = await signUp(server, inbox, 'ann@example.com');
  const birthDate = `1960${new Date(Date.now() + 3 * DAY_MS).toISOString().slice(4, 10)}`;
  const body = { name: 'The Hartleys', profile: { name: 'Ann', birthDate } };
  const { familyId } = await server.sendRequest('/api/families', { token, body });
  const sendInvite = (email) =>
    server.sendRequest(`/api/families/${familyId}/invites`, { token, body: { email, relationType: 'child' } });
  return { inbox, env, server, token, sendInvite };
}

describe('the production server with a real SMTP server', { timeout: 180_000 }, () => {
  it('mails a card on the birthday of a member who signed up by code', async () => {
    const { inbox, env, server } = await startFamily();
    await server.stop();

    await startServer({ ...env, CLOCK_OFFSET_MS: String(5 * DAY_MS) });

    await expect.poll(() => listSubjects(inbox, 'ann@example.com'), WAIT_OPTIONS).toContain(CARD_SUBJECT);
  });

  it('delivers no card while the system time is a year ahead', async () => {
    const { inbox, server } = await startFamily();

    await server.setClockOffset(365 * DAY_MS);
    // The runner takes jobs in order, so a due card would be handled no later than this code.
    await signUp(server, inbox, 'ben@example.com');

    expect(await server.sendRequest('/api/health')).toMatchObject({ isSystemTimeIgnored: true });
    expect(listSubjects(inbox, 'ann@example.com')).not.toContain(CARD_SUBJECT);
  });

  it('sends a code while other mail is stalled', async () => {
    const { inbox, server, sendInvite } = await startFamily();
    for (const index of [1, 2, 3]) await sendInvite(`stalled${index}@example.com`);
    await vi.waitUntil(() => inbox.recipients.includes('stalled2@example.com'), WAIT_OPTIONS);

    await signUp(server, inbox, 'ben@example.com');

    expect(inbox.recipients).not.toContain('stalled3@example.com');
  });

  it('exits on SIGTERM during a stalled mail, and sends it again after the restart', async () => {
    const { inbox, env, server, sendInvite } = await startFamily();
    const countAttempts = () => inbox.recipients.filter((address) => address === 'stalled@example.com').length;
    await sendInvite('stalled@example.com');
    await vi.waitUntil(countAttempts, WAIT_OPTIONS);

    expect(await server.stop()).toBe(0);
    await startServer(env);

    await expect.poll(countAttempts, WAIT_OPTIONS).toBe(2);
  });

  it('tells the inviter that an address bounced', async () => {
    const { inbox, server, token, sendInvite } = await startFamily();
    inbox.replies['typo@example.com'] = '550 No such user';

    await sendInvite('typo@example.com');

    await expect
      .poll(async () => (await server.sendRequest('/api/notifications', { token })).items, WAIT_OPTIONS)
      .toMatchObject([{ kind: 'inviteBounced', parameters: { email: 'typo@example.com' } }]);
  });
});
