import type { Schemas } from '../../api/types';
import { addItem, changeItems, findMedia, replaceItems } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type BirthdayCard = Schemas['BirthdayCard'];
type CardSummary = Schemas['CardSummary'];
type CardEntry = Schemas['CardEntry'];

export const CARD_WRITES = {
  createCardEntry: {
    type: 'cardEntry',
    action: 'create',
    editedBy: 'updateCardEntry',
    deletedBy: { operationId: 'deleteCardEntry', parameter: 'cardEntryId' },
  },
  updateCardEntry: { type: 'cardEntry', action: 'update', textFields: ['text'] },
  deleteCardEntry: { type: 'cardEntry', action: 'delete' },
  thankCardSigners: { type: 'card', action: 'update' },
} satisfies WriteDefinitions;

function buildEntry(write: ShownWrite<'createCardEntry'>): CardEntry {
  const { kind, text = '', mediaId, personId = write.personId } = write.request.body;
  return (
    write.response ?? {
      id: write.createdId,
      kind,
      text,
      media: findMedia(write, mediaId),
      authorUserId: write.accountId,
      authorPersonId: personId,
      guestName: null,
      signerName: null,
      canEdit: true,
      canDelete: true,
      createdAt: write.createdAt,
    }
  );
}

function applyToEntry(entry: CardEntry, write: ShownWrite): CardEntry | undefined {
  if (write.operationId === 'deleteCardEntry') return undefined;
  if (write.operationId !== 'updateCardEntry') return entry;
  const { kind = entry.kind, text = entry.text, mediaId = entry.media?.id } = write.request.body;
  return write.response ?? { ...entry, kind, text, media: findMedia(write, mediaId, [entry.media]) };
}

/** An entry that the server refused with CARD_CLOSED is shown by `LateEntries`, and not on the card. */
function isEntryOf(card: CardSummary, write: ShownWrite): write is ShownWrite<'createCardEntry'> {
  return (
    write.operationId === 'createCardEntry' &&
    write.request.path.cardId === card.id &&
    write.errorCode !== 'CARD_CLOSED'
  );
}

/** The assistant's entry stays last, as in the server's response. */
function addEntry(entries: CardEntry[], entry: CardEntry): CardEntry[] {
  const signedEntries = entries.filter(({ kind }) => kind !== 'assistant');
  return [...addItem(signedEntries, entry, 'last'), ...entries.filter(({ kind }) => kind === 'assistant')];
}

function applyToCard(card: BirthdayCard, write: ShownWrite): BirthdayCard {
  if (isEntryOf(card, write)) return { ...card, hasSigned: true, entries: addEntry(card.entries, buildEntry(write)) };
  if (write.operationId === 'thankCardSigners' && write.request.path.cardId === card.id) {
    return { ...card, thanks: { authorId: write.accountId, text: write.request.body.text ?? '' } };
  }
  const entries = changeItems(card.entries, write, applyToEntry);
  return entries === card.entries ? card : { ...card, entries };
}

export const CARD_QUERIES = {
  listCards: {
    follows: ['card', 'cardEntry'],
    applyWrite(list, write) {
      const markSigned = (card: CardSummary): CardSummary =>
        isEntryOf(card, write) && !write.errorCode ? { ...card, hasSigned: true } : card;
      return replaceItems(list, changeItems(list.items, write, markSigned));
    },
  },
  getCard: { follows: ['card', 'cardEntry'], applyWrite: applyToCard },
} satisfies QueryDefinitions;
