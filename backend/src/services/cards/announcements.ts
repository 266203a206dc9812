import type { Context } from '../../context.js';
import { listSignerUserIds, listVisibleEntries } from '../../db/repositories/cardEntries.js';
import type { CardRow } from '../../db/repositories/cards.js';

import { listGuardianIds } from '../../db/repositories/guardians.js';
import { findPerson, listLivingMembers, type PersonRow } from '../../db/repositories/people.js';
import { findUser } from '../../db/repositories/users.js';
import { formatList } from '../../i18n/formats.js';
import type { Translator } from '../../i18n/index.js';
import { listRepresentativeIds } from '../families/members.js';
import { createTargetUrl, enqueueMail } from '../mail/sendMail.js';
import { notifyUsers, withdrawNotifications, type NotificationRequest } from '../notifications/notify.js';
import { getCalledName } from '../../shared/names.js';

const MAILED_SIGNER_COUNT = 12;

const INVITATION_KINDS = {
  birthday: { opening: 'cardOpened', reminder: 'cardReminder' },
  remembrance: { opening: 'remembranceOpened', reminder: 'remembranceReminder' },
} as const;

type CardNotification = Pick<NotificationRequest, 'kind' | 'group' | 'recipientIds' | 'actorId'>;

function listLivingMemberIds({ database }: Context, { familyId }: CardRow): string[] {
  return listLivingMembers(database, familyId).map(({ userId }) => userId);
}

/** `notifyUsers` applies the card's visibility rule, which excludes the recipient until delivery. */
export function notifyAboutCard(context: Context, card: CardRow, notification: CardNotification): void {
  const resource = { type: 'card', id: card.id } as const;
  notifyUsers(context, {
    ...notification,
    familyId: card.familyId,
    personId: card.recipientPersonId,
    source: resource,
    target: resource,
    isMemory: card.kind === 'remembrance',
  });
}

/** Withdraws the notifications that invite to sign `card`, after it is closed or rescheduled. */
export function withdrawInvitations(context: Context, card: CardRow): void {
  for (const kind of Object.values(INVITATION_KINDS[card.kind])) {
    withdrawNotifications(context, { type: 'card', id: card.id }, { kind });
  }
}

export function announceOpening(context: Context, card: CardRow): void {
  const kind = INVITATION_KINDS[card.kind].opening;
  notifyAboutCard(context, card, {
    kind,
    group: 'family',
    recipientIds: listLivingMemberIds(context, card),
  });
}

export function remindUnsignedMembers(context: Context, card: CardRow): void {
  const signerIds = listSignerUserIds(context.database, card.id);
  const recipientIds = listLivingMemberIds(context, card).filter((id) => !signerIds.includes(id));
  const kind = INVITATION_KINDS[card.kind].reminder;
  notifyAboutCard(context, card, { kind, group: 'reminders', recipientIds });
}

/** Asks the guardians of `person` for the year of death, which decides when remembrance cards start. */
export function requestDeathYear(context: Context, { id, familyId }: PersonRow): void {
  notifyUsers(context, {
    kind: 'deathYearRequested',
    group: 'reminders',
    familyId,
    recipientIds: listGuardianIds(context.database, id),
    personId: id,
    source: { type: 'person', id },
    target: { type: 'person', id },
  });
}

function listSignerNames({ database }: Context, viewerId: string, cardId: string): string[] {
  const namesBySigner = new Map<string, string>();
  for (const { authorPersonId, guestName, signerName } of listVisibleEntries(database, { viewerId, cardId })) {
    const author = authorPersonId ? findPerson(database, authorPersonId) : undefined;
    const storedName = guestName ?? signerName;
    if (author) namesBySigner.set(author.id, getCalledName(author));
    else if (storedName) namesBySigner.set(storedName, storedName);
  }
  return [...namesBySigner.values()];
}

function describeSigners(t: Translator, names: string[]): string {
  if (names.length === 0) return t('mail.card.unsigned');
  const isShortened = names.length > MAILED_SIGNER_COUNT + 1;
  const shownNames = isShortened
    ? [
        ...names.slice(0, MAILED_SIGNER_COUNT),
        t('mail.card.otherSigners', { count: names.length - MAILED_SIGNER_COUNT }),
      ]
    : names;
  return t('mail.card.signers', { names: formatList(t, shownNames) });
}

function enqueueCardMail(context: Context, card: CardRow, recipient: PersonRow, userId: string): void {
  const user = findUser(context.database, userId);
  if (!user) return;
  const name = getCalledName(recipient);
  const key = recipient.userId === userId ? 'mail.card.recipient' : 'mail.card.guardian';
  const signerNames = listSignerNames(context, userId, card.id);
  enqueueMail(context, user, (t) => ({
    subject: t(`${key}.subject`, { name }),
    heading: t('mail.card.heading', { name }),
    paragraphs: [`${t(`${key}.body`, { name })} ${describeSigners(t, signerNames)}`],
    action: {
      label: t('mail.card.action'),
      url: createTargetUrl(context, { type: 'card', id: card.id }, card.familyId),
    },
  }));
}

/** Notifies the representatives of `recipient` of a 'birthday' card, and every member of a 'remembrance' card. */
export function announceDelivery(context: Context, card: CardRow, recipient: PersonRow): void {
  if (card.kind === 'remembrance') {
    const recipientIds = listLivingMemberIds(context, card);
    notifyAboutCard(context, card, { kind: 'remembranceDelivered', group: 'family', recipientIds });
    return;
  }
  const recipientIds = listRepresentativeIds(context, recipient.id);
  const kind = recipient.userId ? 'cardDelivered' : 'cardDeliveredToGuardian';
  notifyAboutCard(context, card, { kind, group: 'family', recipientIds });
  for (const userId of recipientIds) enqueueCardMail(context, card, recipient, userId);
}
