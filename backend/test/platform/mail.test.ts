import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailGateway } from '../../src/gateways/mail.js';
import { getTranslator } from '../../src/i18n/index.js';
import { renderMail } from '../../src/services/mail/renderMail.js';
import { createTestApp } from '../support/testApp.js';

async function startSmtpServer() {
  const inbox = { mails: [], isAvailable: true };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(inbox.isAvailable ? undefined : new Error('Unavailable.')),
    onRcptTo: ({ address }, _session, callback) =>
      callback(
        address.startsWith('nobody')
          ? Object.assign(new Error('5.1.1 No such user'), { responseCode: 550 })
          : undefined,
      ),
    onData: (stream, _session, callback) => simpleParser(stream).then((mail) => callback(void inbox.mails.push(mail))),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return {
    inbox,
    gateway: createSmtpMailGateway(`smtp://127.0.0.1:${server.server.address().port}`, 'hello@linden.example'),
  };
}

describe('SMTP mail', () => {
  it('arrives with an HTML and a text part', async () => {
    const { inbox, gateway } = await startSmtpServer();

    await gateway.send(
      renderMail(getTranslator('en'), 'ann@example.com', { subject: 'Hello', heading: 'Søren <3', paragraphs: [] }),
    );

    expect(inbox.mails[0].text).toContain('Søren <3');
    expect(inbox.mails[0].html).toContain('Søren &lt;3');
  });

  it('keeps a line break in a subject from adding a header', async () => {
    const { inbox, gateway } = await startSmtpServer();

    await gateway.send(
      renderMail(getTranslator('en'), 'ann@example.com', {
        subject: 'Hi\r\nX-Injected: 1',
        heading: 'Hi',
        paragraphs: [],
      }),
    );

    expect(inbox.mails[0].headers.has('x-injected')).toBe(false);
  });

  it('is not retried when the mailbox does not exist', async () => {
    const { gateway } = await startSmtpServer();
    const app = await createTestApp({ overrides: { mail: gateway }, config: { logLevel: 'silent' } });

    await app.anonymous.post('/api/auth/sign-up', { email: 'nobody@example.com', hasAcceptedTerms: true });

    expect(app.database.all(`SELECT 1 FROM jobs WHERE type = 'mail.send'`)).toEqual([]);
  });

  it('is delivered once the server is available again', async () => {
    const { inbox, gateway } = await startSmtpServer();
    const app = await createTestApp({ overrides: { mail: gateway }, config: { logLevel: 'silent' } });
    inbox.isAvailable = false;
    await app.anonymous.post('/api/auth/sign-up', { email: 'ann@example.com', hasAcceptedTerms: true });
    inbox.isAvailable = true;

    await app.setTime('2027-06-01T12:01:00Z');

    expect(inbox.mails.map(({ subject }) => subject)).toEqual(['Confirm your email for Linden']);
  });
});
