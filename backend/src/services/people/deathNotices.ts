import type { Context } from '../../context.js';
import { findFamily, type Member } from '../../db/repositories/families.js';
import { findPerson, listLivingMembers, type PersonRow } from '../../db/repositories/people.js';
import { findUser } from '../../db/repositories/users.js';
import type { NotificationKind } from '../../schemas/notificationKinds.js';
import { enqueueMail } from '../mail/sendMail.js';
import { notifyUsers, type NotificationRequest } from '../notifications/notify.js';

export const OBJECTION_PERIOD_DAYS = 7;

// Sets no `actorId`, so that a block hides these notifications from no recipient.
function describeSubject(person: PersonRow): Pick<NotificationRequest, 'familyId' | 'personId' | 'source' | 'target'> {
  const resource = { type: 'person', id: person.id } as const;
  return { familyId: person.familyId, personId: person.id, source: resource, target: resource };
}

export function notifyFamily(
  context: Context,
  person: PersonRow,
  kind: NotificationKind,
  excludedUserId?: string,
): void {
  const recipientIds = listLivingMembers(context.database, person.familyId)
    .map((member) => member.userId)
    .filter((userId) => userId !== person.userId && userId !== excludedUserId);
  notifyUsers(context, { ...describeSubject(person), kind, group: 'family', recipientIds });
}

export function notifyDeathReported(
  context: Context,
  { person, holderId, reporter, token }: { person: PersonRow; holderId: string; reporter: Member; token: string },
): void {
  const { database, config } = context;
  notifyFamily(context, person, 'deathReported', reporter.userId);
  notifyUsers(context, {
    ...describeSubject(person),
    kind: 'ownDeathReported',
    group: 'account',
    recipientIds: [holderId],
  });

  const holder = findUser(database, holderId);
  if (!holder) return;
  const reporterName = findPerson(database, reporter.personId)?.name ?? '';
  enqueueMail(context, holder, (t) => ({
    subject: t('mail.deathReport.subject'),
    heading: t('mail.deathReport.heading'),
    paragraphs: [
      t('mail.deathReport.report', { reporterName, name: person.name }),
      t('mail.deathReport.objection', {
        familyName: findFamily(database, person.familyId)?.name ?? '',
        days: OBJECTION_PERIOD_DAYS,
      }),
    ],
    action: { label: t('mail.deathReport.action'), url: `${config.publicUrl}/death-reports/${token}` },
    footnote: t('mail.deathReport.footnote'),
  }));
}
