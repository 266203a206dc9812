import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createDirectoryQuery } from '../../api/directoryQuery';
import type { Schemas } from '../../api/types';
import { shortenName } from '../../utils/text';
import type { ApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useAccount, useMembership } from '../useSession';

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
  /** The first name, unless someone else in the family has it too. */
  getShortName(name: string): string;
}

/** For the loading, offline and error states of a screen whose content is the directory. */
export function useDirectoryQuery(): ApiQuery<'listPeople'> {
  return useQuery(createDirectoryQuery(useRuntime().api, useMembership().familyId));
}

/** The current family's people. Content carries person ids, and this turns them into names and faces. */
export function useDirectory(): Directory {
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
      getShortName: (name) =>
        shortenName(
          name,
          people.map((person) => person.name),
        ),
    };
  }, [data, personId, accountId]);
}
