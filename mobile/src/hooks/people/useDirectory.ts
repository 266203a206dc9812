import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import type { NamedSubject } from '../../shared/names.generated';
import { shortenName } from '../../utils/text';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useAccount, useMembership } from '../useSession';

const DIRECTORY_STALE_TIME_MS = 60_000;

type Person = Schemas['Person'];

export interface Directory {
  /** Members, managed profiles and memorials; no placeholders. */
  people: Person[];
  /** Living people with an account. */
  members: Person[];
  me: Person | undefined;
  /** The profiles that the user is a guardian of. */
  managedPeople: Person[];
  findPerson(personId: string | null | undefined): Person | undefined;
  findByUserId(userId: string | null | undefined): Person | undefined;
  /** Returns `getCalledName`, the full name if another of `people` is called the same, or "Someone". */
  getShortName(person: NamedSubject | undefined): string;
}

/** The `listPeople` query of the current family, for its loading, offline and error states. */
export function useDirectoryQuery(): ApiQuery<'listPeople'> {
  const { familyId } = useMembership();
  return useApiQuery(
    'listPeople',
    { path: { familyId } },
    { staleTime: DIRECTORY_STALE_TIME_MS, isAvailableOffline: true },
  );
}

/** Resolves the person ids of the current family's content. Inside `DirectoryGate`, `people` has loaded. */
export function useDirectory(): Directory {
  const { t } = useTranslation();
  const { personId } = useMembership();
  const accountId = useAccount().id;
  const { data } = useDirectoryQuery();

  return useMemo(() => {
    const people = data?.items ?? [];
    const findPerson: Directory['findPerson'] = (id) => people.find((person) => person.id === id);
    return {
      people,
      members: people.filter((person) => person.kind === 'member' && person.userId !== null),
      me: findPerson(personId),
      managedPeople: people.filter((person) => person.guardianIds.includes(accountId)),
      findPerson,
      findByUserId: (userId) => (userId ? people.find((person) => person.userId === userId) : undefined),
      getShortName: (person) => (person ? shortenName(person, people) : t('common.someone')),
    };
  }, [data, personId, accountId, t]);
}
