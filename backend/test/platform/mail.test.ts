import { describe, expect, it } from 'vitest';
import { createSmtpMailGateway } from '../../src/gateways/mail.js';
import { getTranslator } from '../../src/i18n/index.js';
import { renderMail } from '../../src/services/mail/renderMail.js';
import { startSmtpServer } from '../support/smtp.js';
import { createTestApp } from '../support/testApp.js';

async function createGateway() {
  const { inbox, smtpUrl } = await startSmtpServer();
  return { inbox, gateway: createSmtpMailGateway(smtpUrl, 'hello@linden.example') };
}

async function createMailingApp() {
  const { inbox, gateway } = await createGateway();
  const app = await createTestApp({ overrides: { mail: gateway }, config: { logLevel: 'silent' } });
  const signUp = () => app.anonymous.post('/api/auth/sign-up', { email: 'ann@example.com', hasAcceptedTerms: true });
  const countMailJobs = () => app.database.all("SELECT 1 FROM jobs WHERE type LIKE 'mail.%'").length;
  return { inbox, app, signUp, countMailJobs };
}

describe('SMTP mail', () => {
  it('arrives with an HTML and a text part', async () => {
    const { inbox, gateway } = await createGateway();

    await gateway.send(
      renderMail(getTranslator('en'), 'ann@example.com', { subject: 'Hello', heading: 'Søren <3', paragraphs: [] }),
    );

    expect(inbox.mails[0].text).toContain('Søren <3');
    expect(inbox.mails[0].html).toContain('Søren &lt;3');
  });

  it('keeps a line break in a subject from adding a header', async () => {
    const { inbox, gateway } = await createGateway();

    await gateway.send(
      renderMail(getTranslator('en'), 'ann@example.com', {
        subject: 'Hi\r\nX-Injected: 1',
        heading: 'Hi',
        paragraphs: [],
      }),
    );

    expect(inbox.mails[0].headers.has('x-injected')).toBe(false);
  });

  it.each([
    '550 No such user',
    '550 5.1.1 The email account does not exist',
    '550 5.1.10 RecipientNotFound',
    '552 Mailbox full',
    '501 Bad recipient address syntax',
  ])('is not retried after "%s"', async (reply) => {
    const { inbox, signUp, countMailJobs } = await createMailingApp();
    inbox.replies['ann@example.com'] = reply;

    await signUp();

    expect(countMailJobs()).toBe(0);
  });

  it.each(['451 Try again later', '530 Authentication required', '554 5.7.1 Relay access denied'])(
    'is retried after "%s"',
    async (reply) => {
      const { inbox, signUp, countMailJobs } = await createMailingApp();
      inbox.replies['ann@example.com'] = reply;

      await signUp();

      expect(countMailJobs()).toBe(1);
    },
  );

  it('is delivered once the server is available again', async () => {
    const { inbox, app, signUp } = await createMailingApp();
    inbox.isAvailable = false;
    await signUp();
    inbox.isAvailable = true;

    await app.setTime('2027-06-01T12:01:00Z');

    expect(inbox.mails.map(({ subject }) => subject)).toEqual(['Confirm your email for Linden']);
  });

  it('is discarded once its code has expired', async () => {
    const { inbox, app, signUp, countMailJobs } = await createMailingApp();
    inbox.isAvailable = false;
    await signUp();
    inbox.isAvailable = true;

    await app.setTime('2027-06-01T13:00:00Z');

    expect([inbox.mails.length, countMailJobs()]).toEqual([0, 0]);
  });
});
