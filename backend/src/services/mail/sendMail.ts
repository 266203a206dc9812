import type { Context } from '../../context.js';
import type { Mail } from '../../gateways/mail.js';
import { defineJob } from '../../jobs/definitions.js';
import type { Target } from '../../schemas/targets.js';
import { renderMail, type MailContent } from './renderMail.js';

export const sendMailJob = defineJob<Mail>('mail.send');

/** Queues a branded mail in the caller's transaction. */
export function enqueueMail(context: Context, to: string, content: MailContent): void {
  context.jobs.enqueue(sendMailJob, renderMail(to, content));
}

/** An HTTPS link that opens the target's screen in the app. */
export function createTargetUrl({ config }: Context, target: Target, familyId?: string): string {
  const query = familyId ? `?familyId=${familyId}` : '';
  return `${config.publicUrl}/open/${target.type}/${encodeURIComponent(target.id)}${query}`;
}
