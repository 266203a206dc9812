import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { isRecipientRefused, type Mail } from '../../gateways/mail.js';
import { getTranslator, type Translator } from '../../i18n/index.js';
import { defineEvent, defineJob } from '../../jobs/definitions.js';
import type { Target } from '../../schemas/targets.js';
import { renderMail, type MailContent } from './renderMail.js';

interface QueuedMail extends Mail {
  /** An ISO instant, after which the mail is discarded. */
  expiresAt?: string;
  inviteId?: string;
}

interface MailOptions {
  /** For a mail that someone is waiting for: it does not queue behind other mail, and is discarded after this time. */
  lifetimeMs?: number;
  /** The invite that `inviteMailRefused` names if the address is refused. */
  inviteId?: string;
}

export const sendMailJob = defineJob<QueuedMail>('mail.send');
export const sendCodeMailJob = defineJob<QueuedMail>('mail.sendCode', { concurrency: 10 });
export const inviteMailRefused = defineEvent<{ inviteId: string }>('mail.inviteRefused');

/** Enqueues the mail in the caller's transaction. `compose` gets the translator of `recipient.locale`. */
export function enqueueMail(
  { jobs, clock }: Context,
  { email, locale, lifetimeMs, inviteId }: { email: string; locale: string } & MailOptions,
  compose: (t: Translator) => MailContent,
): void {
  const t = getTranslator(locale);
  const mail = { ...renderMail(t, email, compose(t)), inviteId };
  if (lifetimeMs) jobs.enqueue(sendCodeMailJob, { ...mail, expiresAt: getTimestamp(clock, lifetimeMs) });
  else jobs.enqueue(sendMailJob, mail);
}

/** Rejects if a later attempt may succeed. */
export async function deliverMail(context: Context, { expiresAt, inviteId, ...mail }: QueuedMail): Promise<void> {
  if (expiresAt && expiresAt <= getTimestamp(context.clock)) return;
  try {
    await context.mail.send(mail);
  } catch (error) {
    if (!isRecipientRefused(error)) throw error;
    context.logger.warn({ err: error }, 'The mail server refused the recipient permanently; the mail is discarded.');
    if (inviteId) context.jobs.raise(inviteMailRefused, { inviteId });
  }
}

/** An HTTPS link that opens the target's screen in the app. */
export function createTargetUrl({ config }: Context, target: Target, familyId?: string): string {
  const query = familyId ? `?familyId=${familyId}` : '';
  return `${config.publicUrl}/open/${target.type}/${encodeURIComponent(target.id)}${query}`;
}
