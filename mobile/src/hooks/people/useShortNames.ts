import { useTranslation } from 'react-i18next';
import { useMembership } from '../useSession';
import { useDirectory } from './useDirectory';

/** Returns a function that joins the short names of `personIds` with commas. */
export function useShortNames(): (...personIds: string[]) => string {
  const { t } = useTranslation();
  const { findPerson, getShortName } = useDirectory();
  const ownPersonId = useMembership().personId;

  function formatName(personId: string): string {
    const person = findPerson(personId);
    if (person) return getShortName(person);
    return t(personId === ownPersonId ? 'common.you' : 'common.someone');
  }

  return (...personIds) => personIds.map(formatName).join(', ');
}
