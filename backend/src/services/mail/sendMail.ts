import type { Context } from '../../context.js';
import type { Mail } from '../../gateways/mail.js';
import { getTranslator, type Translator } from '../../i18n/index.js';
import { defineJob } from '../../jobs/definitions.js';
import type { Target } from '../../schemas/targets.js';
import { renderMail, type MailContent } from './renderMail.js';

export const sendMailJob = defineJob<Mail>('mail.send');

/** Enqueues `sendMailJob` in the caller's transaction. `compose` gets the translator of `recipient.locale`. */
export function enqueueMail(
  context: Context,
  recipient: { email: string; locale: string },
  compose: (t: Translator) => MailContent,
): void {
  const t = getTranslator(recipient.locale);
  context.jobs.enqueue(sendMailJob, renderMail(t, recipient.email, compose(t)));
}

/** An HTTPS link that opens the target's screen in the app. */
export function createTargetUrl({ config }: Context, target: Target, familyId?: string): string {
  const query = familyId ? `?familyId=${familyId}` : '';
  return `${config.publicUrl}/open/${target.type}/${encodeURIComponent(target.id)}${query}`;
}
