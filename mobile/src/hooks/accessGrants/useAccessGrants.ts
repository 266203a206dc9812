import type { Schemas } from '../../api/types';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiPages, type PagedQuery } from '../useApiQuery';
import { useMembership } from '../useSession';

export function useAccessRequests(): PagedQuery<Schemas['AccessGrant']> {
  const { familyId } = useMembership();
  return useApiPages('listAccessRequests', { path: { familyId } });
}

export function useJournalReaders(journalId: string): PagedQuery<Schemas['AccessGrant']> {
  return useApiPages('listJournalReaders', { path: { journalId } }, { isAvailableOffline: true });
}

/** Not queued: an objection has a deadline, so the user must know that it has arrived. */
export function useDecideAccessGrant(): ApiMutation<'decideAccessGrant'> {
  return useApiMutation('decideAccessGrant', ['listAccessRequests', 'listJournalReaders']);
}
