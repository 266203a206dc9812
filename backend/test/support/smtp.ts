import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/**
 * A real SMTP server on loopback. It answers RCPT TO with `inbox.replies[address]`, such as "550 No such user", and
 * never answers it for an address that starts with "stalled".
 */
export async function startSmtpServer() {
  const inbox = { mails: [], recipients: [], replies: {}, isAvailable: true };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) => callback(inbox.isAvailable ? undefined : new Error('Unavailable.')),
    onRcptTo({ address }, _session, callback) {
      inbox.recipients.push(address);
      if (address.startsWith('stalled')) return;
      const reply = inbox.replies[address];
      callback(reply && Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) }));
    },
    onData: (stream, _session, callback) => simpleParser(stream).then((mail) => callback(void inbox.mails.push(mail))),
  });
  // A killed client resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { inbox, smtpUrl: `smtp://127.0.0.1:${server.server.address().port}` };
}
