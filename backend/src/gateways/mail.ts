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
