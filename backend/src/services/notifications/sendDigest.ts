import type { Context } from '../../context.js';
import { deleteDigestItems, listVisibleDigestItems, type DigestCategory } from '../../db/repositories/digests.js';
import { findFamily } from '../../db/repositories/families.js';
import { listDisabledGroups } from '../../db/repositories/notificationSettings.js';
import { requireUser } from '../accounts/accounts.js';
import { createTargetUrl, enqueueMail } from '../mail/sendMail.js';
import { notifyUsers } from './notify.js';
import { createUnsubscribeUrl } from './settings.js';

function sendFamilyDigest(
  context: Context,
  userId: string,
  familyId: string,
  items: { category: DigestCategory }[],
): void {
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
  const familyName = findFamily(context.database, familyId)?.name ?? '';
  enqueueMail(context, user, (t) => ({
    subject: t('mail.digest.subject', { familyName }),
    heading: t('mail.digest.heading'),
    paragraphs: [
      ...(postCount > 0 ? [t('mail.digest.posts', { count: postCount })] : []),
      ...(likeCount > 0 ? [t('mail.digest.likes', { count: likeCount })] : []),
    ],
    action: { label: t('mail.digest.action'), url: createTargetUrl(context, family, familyId) },
    unsubscribeUrl: createUnsubscribeUrl(context, userId),
  }));
}

/** Sends one summary for each family, of the items that the user can still see, unless the group "family" is off. */
export function sendDigest(context: Context, userId: string): void {
  const { database } = context;
  const items = listVisibleDigestItems(database, userId);
  deleteDigestItems(database, userId);
  if (listDisabledGroups(database, userId).includes('family')) return;
  for (const familyId of new Set(items.map((item) => item.familyId))) {
    sendFamilyDigest(
      context,
      userId,
      familyId,
      items.filter((item) => item.familyId === familyId),
    );
  }
}
