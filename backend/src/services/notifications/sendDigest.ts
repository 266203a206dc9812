import type { Context } from '../../context.js';
import { deleteDigestItems, listVisibleDigestItems } from '../../db/repositories/digests.js';
import { requireUser } from '../accounts/accounts.js';
import { createTargetUrl, enqueueMail } from '../mail/sendMail.js';
import { notifyUsers } from './notify.js';
import { createUnsubscribeUrl } from './settings.js';

/** Counts what the user can still see, across their families, and opens the one with the latest news. */
export function sendDigest(context: Context, userId: string): void {
  const items = listVisibleDigestItems(context.database, userId);
  deleteDigestItems(context.database, userId);
  const familyId = items.at(-1)?.familyId;
  if (!familyId) return;

  const postCount = items.filter(({ category }) => category === 'posts').length;
  const likeCount = items.length - postCount;
  const family = { type: 'family', id: familyId } as const;
  notifyUsers(context, {
    kind: 'dailySummary',
    group: 'family',
    familyId,
    recipientIds: [userId],
    source: family,
    target: family,
    parameters: { postCount, likeCount },
  });

  const user = requireUser(context, userId);
  if (!user.isDigestMailEnabled) return;
  enqueueMail(context, user, (t) => ({
    subject: t('mail.digest.subject'),
    heading: t('mail.digest.heading'),
    paragraphs: [
      ...(postCount > 0 ? [t('mail.digest.posts', { count: postCount })] : []),
      ...(likeCount > 0 ? [t('mail.digest.likes', { count: likeCount })] : []),
    ],
    action: { label: t('mail.digest.action'), url: createTargetUrl(context, family, familyId) },
    unsubscribeUrl: createUnsubscribeUrl(context, userId),
  }));
}
