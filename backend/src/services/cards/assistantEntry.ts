import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { filterViewers } from '../../db/access/index.js';
import { insertEntry, updateAssistantText } from '../../db/repositories/cardEntries.js';
import { countDescendants, listLivingPetNames } from '../../db/repositories/cardFacts.js';
import type { CardRow } from '../../db/repositories/cards.js';
import { listVisibleEvents } from '../../db/repositories/events.js';
import { listMemberIds } from '../../db/repositories/families.js';
import type { PersonRow } from '../../db/repositories/people.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import { listRepresentativeIds } from '../families/members.js';
import { composeAssistantText, type RecipientFacts } from './assistantText.js';
import { getCalledName } from '../../shared/names.js';

const MENTIONED_PET_COUNT = 3;
const MENTIONED_EVENT_COUNT = 2;
const EXCLUDED_TITLE_PATTERN = /funeral|memorial|burial|\bwake\b|shiva|ashes|hospital|hospice|surgery|court|divorce/i;

/** The latest events of the year before the card opened that every member can see. */
function listSharedEventTitles({ database }: Context, { familyId, opensAt, birthday, year }: CardRow): string[] {
  const memberIds = listMemberIds(database, familyId);
  const range = { from: `${year - 1}${birthday.slice(4)}`, to: birthday };
  return listVisibleEvents(database, { viewerId: memberIds[0] ?? '', familyId, ...range })
    .filter((event) => event.audience === 'all' && !event.isCancelled && event.endsAt < opensAt)
    .filter(({ title }) => !EXCLUDED_TITLE_PATTERN.test(title))
    .slice(-MENTIONED_EVENT_COUNT)
    .filter(({ id }) => filterViewers(database, memberIds, { type: 'event', id }).length === memberIds.length)
    .map(({ title }) => title);
}

function chooseVoice(card: CardRow, { kind }: PersonRow): RecipientFacts['voice'] {
  if (card.kind === 'remembrance') return 'remembrance';
  return kind === 'pet' || kind === 'child' ? kind : 'adult';
}

function composeText(context: Context, card: CardRow, person: PersonRow): string {
  const { database } = context;
  const { userId, familyId } = person;
  const [readerId] = listRepresentativeIds(context, person.id);
  return composeAssistantText(getUserTranslator(database, readerId), {
    personId: person.id,
    year: card.year,
    firstName: getCalledName(person),
    voice: chooseVoice(card, person),
    age: card.age,
    ...countDescendants(database, person.id),
    petNames: userId ? listLivingPetNames(database, { userId, familyId }).slice(0, MENTIONED_PET_COUNT) : [],
    eventTitles: listSharedEventTitles(context, card),
  });
}

/** Regenerates the text of the 'assistant' entry after `person` changes. Does not re-insert a deleted entry. */
export function refreshAssistantEntry(context: Context, card: CardRow, person: PersonRow): void {
  updateAssistantText(context.database, { cardId: card.id, text: composeText(context, card, person) });
}

/** If a rescheduled `card` already has an 'assistant' entry, its text is updated. */
export function addAssistantEntry(context: Context, card: CardRow, person: PersonRow): void {
  insertEntry(context.database, {
    id: randomUUID(),
    cardId: card.id,
    kind: 'assistant',
    authorUserId: null,
    authorPersonId: null,
    guestName: null,
    guestDeviceId: null,
    text: '',
    createdAt: getTimestamp(context.clock),
  });
  refreshAssistantEntry(context, card, person);
}
