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

// In milliseconds. Nodemailer's defaults let one silent connection hold a job for ten minutes.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export function createSmtpMailGateway(smtpUrl: string, fromAddress: string): MailGateway {
  const transport = nodemailer.createTransport({ ...TIMEOUTS, url: smtpUrl });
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

// Servers also report the sender's own faults in the reply to RCPT TO: missing authentication (530), relaying that is
// denied, and a sending limit (5.4.5). Those mails are retried, since the operator can correct the cause.
const SENDER_FAULT_PATTERN = /^53\d|\b5\.4\.5\b|relay(ing)? (access )?(denied|not permitted)|sender address rejected/i;

/** True for a permanent (5xx) reply to the recipient's address. */
export function isRecipientRefused(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && response.startsWith('5') && !SENDER_FAULT_PATTERN.test(response);
}
