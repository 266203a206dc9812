import nodemailer from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  unsubscribeUrl?: string;
}

export interface MailGateway {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailGateway(smtpUrl: string, fromAddress: string): MailGateway {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async send({ unsubscribeUrl, to, ...content }) {
      await transport.sendMail({
        ...content,
        from: { name: 'Linden', address: fromAddress },
        to: { name: '', address: to },
        headers: unsubscribeUrl
          ? { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }
          : {},
      });
    },
  };
}

// SMTP's replies for a mailbox that does not exist. Other failures can be the server's own, and are retried.
const UNKNOWN_MAILBOX_PATTERN = /^55\d[ -]5\.1\.[1-3]\b/;

export function isRecipientRefused(error: unknown): boolean {
  const { command, response } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && UNKNOWN_MAILBOX_PATTERN.test(response ?? '');
}
