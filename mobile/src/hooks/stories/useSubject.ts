import type { NamedSubject } from '../../shared/names.generated';
import { useDirectory } from '../people/useDirectory';
import { useApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';

export interface Subject extends NamedSubject {
  id: string;
  isSelf: boolean;
}

/** Resolves `subjectPersonId`, which defaults to the user. A placeholder's name is not in `useDirectory`. */
export function useSubject(subjectPersonId: string | undefined): Subject {
  const ownPersonId = useMembership().personId;
  const id = subjectPersonId ?? ownPersonId;
  const person = useDirectory().findPerson(id);
  const profile = useApiQuery('getProfile', { path: { personId: id } }, { enabled: !person, isAvailableOffline: true });
  const { name = '…', calledName, kind } = person ?? profile.data ?? {};
  return { id, name, calledName, kind, isSelf: id === ownPersonId };
}
