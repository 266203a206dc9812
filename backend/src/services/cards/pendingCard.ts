import { randomUUID } from 'node:crypto';
import { getTimestamp, HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { countSignedEntries, deleteAssistantEntry, moveSignedEntries } from '../../db/repositories/cardEntries.js';
import { deleteCard, listRecipientCards, upsertCard, type CardRow } from '../../db/repositories/cards.js';
import type { PersonRow } from '../../db/repositories/people.js';
import { createToken } from '../../tokens.js';
import { parseAnniversaryDate, type AnniversaryDate } from '../calendar/anniversaries.js';
import { listRepresentativeIds } from '../families/members.js';
import { requestDeathYear, withdrawInvitations } from './announcements.js';
import { computeCardSchedule, computeFirstRemembranceYear, findNextSchedule, type CardSchedule } from './schedule.js';

/** A person's next card, with its stored status and its recomputed schedule. */
export type PendingCard = CardRow & CardSchedule;

// From the delivery at 08:00 to the end of the birthday.
const REST_OF_BIRTHDAY_MS = 16 * HOUR_MS;
// Later years do not sort as ISO text.
const LAST_SCHEDULED_YEAR = 9998;

function canReceiveCards(context: Context, person: PersonRow): boolean {
  if (person.kind === 'placeholder' || (person.kind === 'pet' && !person.isPetCardEnabled)) return false;
  return Boolean(person.isDeceased) || listRepresentativeIds(context, person.id).length > 0;
}

/** Sets the `status` of `card`. A card without signed entries is deleted instead, unless `isKept`. */
function unscheduleCard(context: Context, card: CardRow, status: 'closed' | 'suspended', isKept = false): void {
  const { database } = context;

  deleteAssistantEntry(database, card.id);
  withdrawInvitations(context, card);
  if (isKept || countSignedEntries(database, card.id) > 0) upsertCard(database, { ...card, status });
  else deleteCard(database, card.id);
}

function lacksDeathYear({ isDeceased, deathDate }: PersonRow): boolean {
  return Boolean(isDeceased) && !/^\d/.test(deathDate ?? '');
}

function closeBirthdayCards(context: Context, person: PersonRow): void {
  for (const card of listRecipientCards(context.database, person.id)) {
    const isPending = card.status !== 'delivered' && card.status !== 'closed';
    // Without a year of death, the closed card is kept as the record of the first birthday after the death.
    if (card.kind === 'birthday' && isPending) unscheduleCard(context, card, 'closed', lacksDeathYear(person));
  }
}

/** A delivered card occupies only its date, so that a corrected birthday still gets a card in that year. */
function isScheduleUsed(person: PersonRow, finishedCards: CardRow[], { year, birthday }: CardSchedule): boolean {
  return finishedCards.some((card) =>
    card.status === 'delivered' ? card.birthday === birthday : card.year === year && lacksDeathYear(person),
  );
}

/** True if `person` has no year of death, and none of `cards` shows that a birthday has passed since. */
function canBeFirstBirthdayAfterDeath(person: PersonRow, cards: CardRow[]): boolean {
  const isAfterDeath = ({ kind, status }: CardRow): boolean =>
    status === 'closed' || (kind === 'remembrance' && status !== 'scheduled');
  return lacksDeathYear(person) && !cards.some(isAfterDeath);
}

/** `mergePeople` or a reverted death report can leave several pending cards. All entries move to the earliest. */
function mergeCards({ database }: Context, [card, ...duplicates]: CardRow[]): CardRow | undefined {
  if (!card) return undefined;
  for (const duplicate of duplicates) {
    moveSignedEntries(database, { fromCardId: duplicate.id, toCardId: card.id });
    deleteCard(database, duplicate.id);
  }
  return card;
}

function chooseSchedule(
  context: Context,
  {
    person,
    birthday,
    card,
    finishedCards,
  }: { person: PersonRow; birthday: AnniversaryDate; card?: CardRow; finishedCards: CardRow[] },
): CardSchedule {
  const firstYear = person.isDeceased ? computeFirstRemembranceYear(birthday, person.deathDate) : null;
  const isActive = card?.status === 'open' || card?.status === 'scheduled';
  // An overdue card keeps its date. An open card whose date is corrected to today is still delivered today.
  const isDateUnchanged =
    isActive && computeCardSchedule(birthday, card.year, person.timeZone).birthday === card.birthday;
  const earliestDelivery = getTimestamp(context.clock, card?.status === 'open' ? -REST_OF_BIRTHDAY_MS : 0);
  const deliveredAfter = isDateUnchanged && card.opensAt < earliestDelivery ? card.opensAt : earliestDelivery;
  const isUsed = (schedule: CardSchedule): boolean => isScheduleUsed(person, finishedCards, schedule);
  return findNextSchedule(birthday, person.timeZone, { deliveredAfter, firstYear, isUsed });
}

/** Reconciles the undelivered cards of `person` with the profile. Returns undefined if no further card is due. */
export function planPendingCard(context: Context, person: PersonRow): PendingCard | undefined {
  if (person.isDeceased) closeBirthdayCards(context, person);
  const cards = listRecipientCards(context.database, person.id);
  const isFinished = ({ status }: CardRow): boolean =>
    status === 'delivered' || (status === 'closed' && !!person.isDeceased);
  const card = mergeCards(
    context,
    cards.filter((candidate) => !isFinished(candidate)),
  );

  const birthday = parseAnniversaryDate(person.birthDate);
  const finishedCards = cards.filter(isFinished);
  const schedule =
    birthday && canReceiveCards(context, person) && chooseSchedule(context, { person, birthday, card, finishedCards });
  if (!schedule || schedule.year > LAST_SCHEDULED_YEAR) {
    if (card) unscheduleCard(context, card, 'suspended');
    return undefined;
  }

  const pendingCard: PendingCard = {
    id: card?.id ?? randomUUID(),
    familyId: person.familyId,
    recipientPersonId: person.id,
    kind: person.isDeceased ? 'remembrance' : 'birthday',
    status: card?.status === 'open' ? 'open' : 'scheduled',
    isReminded: card?.birthday === schedule.birthday ? card.isReminded : 0,
    guestToken: card?.guestToken ?? createToken(),
    ...schedule,
  };
  if (!canBeFirstBirthdayAfterDeath(person, cards)) return pendingCard;

  unscheduleCard(context, pendingCard, 'closed', true);
  requestDeathYear(context, person);
  return planPendingCard(context, person);
}
