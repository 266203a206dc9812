import { usePeopleSync } from '../../hooks/people/usePeople';

export function PeopleEffects(): null {
  usePeopleSync();
  return null;
}
