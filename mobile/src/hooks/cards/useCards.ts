import type { Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import type { QueuedWrite } from '../../stores/writeStore';
import { useDirectory } from '../people/useDirectory';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useEdit, useWrite, type Edit, type Write } from '../useWrite';
import { useUnsentWrites } from '../writes/useUnsentWrites';

type CardSummary = Schemas['CardSummary'];

export type EntryKind = Exclude<Schemas['CardEntry']['kind'], 'assistant'>;

export interface EntryContent {
  kind: EntryKind;
  text: string;
  media: MediaItem | null;
}

const CURRENT_CARD_COUNT = 50;

/** Returns the cards recently delivered to the user, then the open cards by ascending date. */
export function useCurrentCards(): CardSummary[] {
  const { familyId } = useMembership();
  const request = { path: { familyId }, query: { period: 'current', limit: CURRENT_CARD_COUNT } } as const;
  const cards = useApiQuery('listCards', request, { isAvailableOffline: true }).data?.items ?? [];
  return cards.filter((card) => card.status === 'open' || card.isForViewer || card.kind === 'remembrance').reverse();
}

export function usePersonCards(personId: string): PagedQuery<CardSummary> {
  const { familyId } = useMembership();
  return useApiPages('listCards', { path: { familyId }, query: { personId } });
}

export function useCard(cardId: string): ApiQuery<'getCard'> {
  return useApiQuery('getCard', { path: { cardId } }, { isAvailableOffline: true, staleTime: 0 });
}

/** Returns the person with `personId` and their display `name`. */
export function useRecipient(personId: string): { recipient: Schemas['Person'] | undefined; name: string } {
  const { findPerson, getShortName } = useDirectory();
  const recipient = findPerson(personId);
  return { recipient, name: getShortName(recipient) };
}

export function useSignCard(cardId: string): (content: EntryContent, personId: string) => void {
  const write = useWrite('createCardEntry');
  return ({ kind, text, media }, personId) =>
    write.enqueue(
      { path: { cardId }, body: { kind, text, mediaId: media?.id, personId } },
      { summary: text, media: [media] },
    );
}

export interface EntryBody {
  kind: Schemas['CardEntry']['kind'];
  text: string;
  mediaId: string | null;
}

export function useEditCardEntry(cardEntryId: string, initialBody: EntryBody): Edit<EntryBody> {
  return useEdit('updateCardEntry', { cardEntryId }, initialBody);
}

export function useDeleteCardEntry(): Write<'deleteCardEntry'> {
  return useWrite('deleteCardEntry');
}

export function useThankSigners(): Write<'thankCardSigners'> {
  return useWrite('thankCardSigners');
}

export function useReplaceGuestLink(): ApiMutation<'replaceGuestLink'> {
  return useApiMutation('replaceGuestLink', ['getCard']);
}

export type QueuedEntry = QueuedWrite<'createCardEntry'>;

/** The entries that reached the server after their card had closed. */
export function useLateEntries(): QueuedEntry[] {
  return useUnsentWrites().filter(
    (write): write is QueuedEntry => write.operationId === 'createCardEntry' && write.errorCode === 'CARD_CLOSED',
  );
}
