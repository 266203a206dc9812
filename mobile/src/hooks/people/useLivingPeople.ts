import type { Schemas } from '../../api/types';
import { useDirectory } from './useDirectory';

/** Those who can be guests, travel and get gifts: current members, children and pets. */
export function useLivingPeople(): Schemas['Person'][] {
  return useDirectory().people.filter(
    ({ kind, userId, isDeceased }) => !isDeceased && (userId !== null || kind === 'child' || kind === 'pet'),
  );
}

/** Returns a function that tells whether the ids include the user or a profile that they manage. */
export function useIncludesOwnPerson(): (personIds: string[]) => boolean {
  const { me, managedPeople } = useDirectory();
  return (personIds) => [me, ...managedPeople].some((person) => person !== undefined && personIds.includes(person.id));
}
