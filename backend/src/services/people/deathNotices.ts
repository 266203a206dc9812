import type { Context } from '../../context.js';
import { insertObjectionToken, type DeathReportRow } from '../../db/repositories/deathReports.js';
import { findFamily, findMember } from '../../db/repositories/families.js';
import { findPerson, listLivingMembers, type PersonRow } from '../../db/repositories/people.js';
import { findUser } from '../../db/repositories/users.js';
import type { NotificationKind } from '../../schemas/notificationKinds.js';
import { createToken, hashToken } from '../../tokens.js';
import { enqueueMail } from '../mail/sendMail.js';
import { notifyUsers, type NotificationRequest } from '../notifications/notify.js';
import { getHolderId } from './permissions.js';

// Sets no `actorId`, so that a block hides these notifications from no recipient.
function describeSubject(person: PersonRow): Pick<NotificationRequest, 'familyId' | 'personId' | 'source' | 'target'> {
  const resource = { type: 'person', id: person.id } as const;
  return { familyId: person.familyId, personId: person.id, source: resource, target: resource };
}

export function notifyFamily(
  context: Context,
  person: PersonRow,
  kind: NotificationKind,
  excludedUserId?: string | null,
): void {
  const recipientIds = listLivingMembers(context.database, person.familyId)
    .map((member) => member.userId)
    .filter((userId) => userId !== person.userId && userId !== excludedUserId);
  notifyUsers(context, { ...describeSubject(person), kind, group: 'family', recipientIds });
}

export function notifyDeathReported(context: Context, person: PersonRow, { reporterId }: DeathReportRow): void {
  notifyFamily(context, person, 'deathReported', reporterId);
  notifyUsers(context, {
    ...describeSubject(person),
    kind: 'ownDeathReported',
    group: 'account',
    isMandatory: true,
    recipientIds: person.userId ? [person.userId] : [],
  });
}

export function mailHolder(
  context: Context,
  person: PersonRow,
  report: DeathReportRow,
  objectionDeadline: string,
): void {
  const { database, config } = context;
  const { familyId } = person;
  const holder = findUser(database, getHolderId(person) ?? '');
  if (!holder) return;
  const token = createToken();
  insertObjectionToken(database, { personId: person.id, tokenHash: hashToken(token) });
  const reporter = findMember(database, { userId: report.reporterId ?? '', familyId });
  const date = new Date(objectionDeadline).toLocaleDateString(holder.locale, {
    dateStyle: 'long',
    timeZone: holder.timeZone,
  });
  enqueueMail(context, holder, (t) => ({
    subject: t('mail.deathReport.subject'),
    heading: t('mail.deathReport.heading'),
    paragraphs: [
      t('mail.deathReport.report', {
        reporterName: findPerson(database, reporter?.personId ?? '')?.name ?? t('mail.deathReport.unknownReporter'),
        name: person.name,
      }),
      t('mail.deathReport.objection', { familyName: findFamily(database, familyId)?.name ?? '', date }),
    ],
    action: { label: t('mail.deathReport.action'), url: `${config.publicUrl}/death-reports/${token}` },
    footnote: t('mail.deathReport.footnote'),
  }));
}
