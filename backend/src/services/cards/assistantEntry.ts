import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { insertEntry, updateAssistantText } from '../../db/repositories/cardEntries.js';
import { countDescendants, listLivingPetNames } from '../../db/repositories/cardFacts.js';
import type { CardRow } from '../../db/repositories/cards.js';
import type { PersonRow } from '../../db/repositories/people.js';
import { composeAssistantText, type RecipientFacts } from './assistantText.js';
import { getFirstName } from './wording.js';

const MENTIONED_PET_COUNT = 3;

function chooseVoice(card: CardRow, { kind }: PersonRow): RecipientFacts['voice'] {
  if (card.kind === 'remembrance') return 'remembrance';
  return kind === 'pet' || kind === 'child' ? kind : 'adult';
}

function composeText(context: Context, card: CardRow, person: PersonRow): string {
  const { database } = context;
  const { userId, familyId } = person;
  return composeAssistantText({
    personId: person.id,
    year: card.year,
    firstName: person.kind === 'pet' ? person.name : getFirstName(person.name),
    voice: chooseVoice(card, person),
    age: card.age,
    ...countDescendants(database, person.id),
    petNames: userId ? listLivingPetNames(database, { userId, familyId }).slice(0, MENTIONED_PET_COUNT) : [],
    eventTitles: [],
  });
}

/** Keeps the entry true when the profile changes before delivery. An entry that an admin removed stays removed. */
export function refreshAssistantEntry(context: Context, card: CardRow, person: PersonRow): void {
  updateAssistantText(context.database, { cardId: card.id, text: composeText(context, card, person) });
}

/** A card that opens for the second time, after a rescheduling, gets new text in its existing entry. */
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
