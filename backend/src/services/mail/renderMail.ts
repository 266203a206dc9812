import type { Mail } from '../../gateways/mail.js';
import type { Translator } from '../../i18n/index.js';
import { html } from '../../pages/html.js';

/** All strings are plain text, which `renderMail` escapes. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  action?: { label: string; url: string };
  footnote?: string;
  unsubscribeUrl?: string;
}

export function renderMail(t: Translator, to: string, content: MailContent): Mail {
  const { subject, heading, paragraphs, code, action, footnote, unsubscribeUrl } = content;
  const textParts = [
    heading,
    ...paragraphs,
    code,
    action && `${action.label}: ${action.url}`,
    footnote,
    unsubscribeUrl && `${t('mail.unsubscribe')}: ${unsubscribeUrl}`,
  ];
  const body = html`<!doctype html>
    <html lang="${t('formats.language')}">
      <body
        style="margin:0;padding:24px 12px;background:#EFF6F9;color:#14262E;font:17px/1.5 Nunito,Helvetica,Arial,sans-serif"
      >
        <div style="max-width:480px;margin:0 auto">
          <p style="margin:0 0 16px;text-align:center;font-size:26px;font-weight:900;color:#0A6A8C">Linden</p>
          <div style="padding:28px 24px;background:#FFFFFF;border-radius:18px">
            <h1 style="margin:0 0 12px;font-size:23px;line-height:1.25">${heading}</h1>
            ${paragraphs.map((paragraph) => html`<p style="margin:0 0 16px">${paragraph}</p>`)}
            ${code && html`<p style="margin:0 0 16px;padding:14px;background:#DCF1F9;border-radius:12px;text-align:center;font-size:34px;font-weight:800;letter-spacing:8px;color:#074E69">${code}</p>`}
            ${action && html`<a href="${action.url}" style="display:block;padding:14px;background:#0A6A8C;border-radius:99px;text-align:center;font-weight:800;color:#FFFFFF;text-decoration:none">${action.label}</a>`}
          </div>
          <p style="text-align:center;font-size:14px;color:#526C78">
            ${footnote}
            ${unsubscribeUrl && html`<a href="${unsubscribeUrl}" style="color:#526C78">${t('mail.unsubscribe')}</a>`}
          </p>
        </div>
      </body>
    </html>`;
  return { to, subject, text: textParts.filter(Boolean).join('\n\n'), html: body.markup, unsubscribeUrl };
}
