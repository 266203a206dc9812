import type { Schemas } from '../../api/types';
import { useDirectory } from './useDirectory';

/** Returns the current members, children and pets: the eligible guests, travellers and gift recipients. */
export function useLivingPeople(): Schemas['Person'][] {
  return useDirectory().people.filter(
    ({ kind, userId, isDeceased }) => !isDeceased && (userId !== null || kind === 'child' || kind === 'pet'),
  );
}

/** Returns a function that tests whether `personIds` includes the user or one of their managed profiles. */
export function useIncludesOwnPerson(): (personIds: string[]) => boolean {
  const { me, managedPeople } = useDirectory();
  return (personIds) => [me, ...managedPeople].some((person) => person !== undefined && personIds.includes(person.id));
}
