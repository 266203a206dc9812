import { useDirectory } from '../people/useDirectory';
import { useApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';

export interface Subject {
  id: string;
  name: string;
  isSelf: boolean;
}

/** The person whom an answer is about: the user by default. A placeholder's name is not in the directory. */
export function useSubject(subjectPersonId: string | undefined): Subject {
  const ownPersonId = useMembership().personId;
  const id = subjectPersonId ?? ownPersonId;
  const person = useDirectory().findPerson(id);
  const profile = useApiQuery('getProfile', { path: { personId: id } }, { enabled: !person, isAvailableOffline: true });
  return { id, name: (person ?? profile.data)?.name ?? '…', isSelf: id === ownPersonId };
}
