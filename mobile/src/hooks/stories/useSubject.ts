import { useDirectory } from '../people/useDirectory';
import { useApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';

export interface Subject {
  id: string;
  name: string;
  isSelf: boolean;
}

/** Resolves `subjectPersonId`, which defaults to the user. A placeholder's name is not in `useDirectory`. */
export function useSubject(subjectPersonId: string | undefined): Subject {
  const ownPersonId = useMembership().personId;
  const id = subjectPersonId ?? ownPersonId;
  const person = useDirectory().findPerson(id);
  const profile = useApiQuery('getProfile', { path: { personId: id } }, { enabled: !person, isAvailableOffline: true });
  return { id, name: (person ?? profile.data)?.name ?? '…', isSelf: id === ownPersonId };
}
