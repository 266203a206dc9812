import type { Context } from '../../context.js';
import { findFamily, type Member } from '../../db/repositories/families.js';
import { findPerson, listLivingMembers, type PersonRow } from '../../db/repositories/people.js';
import { findUser } from '../../db/repositories/users.js';
import { enqueueMail } from '../mail/sendMail.js';
import { notifyUsers, type NotificationRequest } from '../notifications/notify.js';

export const OBJECTION_PERIOD_DAYS = 7;

// Sets no `actorId`, so that a block hides these notifications from no recipient.
function describeSubject(person: PersonRow): Pick<NotificationRequest, 'familyId' | 'personId' | 'source' | 'target'> {
  const resource = { type: 'person', id: person.id } as const;
  return { familyId: person.familyId, personId: person.id, source: resource, target: resource };
}

export function notifyFamily(context: Context, person: PersonRow, kind: string, excludedUserId?: string): void {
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
  const reporterName = findPerson(database, reporter.personId)?.name;
  enqueueMail(context, holder.email, {
    subject: 'Please check your Linden profile',
    heading: 'Is this a mistake?',
    paragraphs: [
      `${reporterName} has told Linden that ${person.name} has died.`,
      `If this is a mistake, tell us with the button below. Otherwise the profile in ${findFamily(database, person.familyId)?.name} can become a memorial after ${OBJECTION_PERIOD_DAYS} days.`,
    ],
    action: { label: 'This is a mistake', url: `${config.publicUrl}/death-reports/${token}` },
    footnote: 'If you are reading this for someone who has died, we are sorry for your loss. You need do nothing.',
  });
}
