import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../utils/text';
import { useDirectory } from './useDirectory';

/** Returns a function that gives the first names of people, separated by commas. */
export function useFirstNames(): (...personIds: string[]) => string {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  return (...personIds) => personIds.map((id) => getFirstName(findPerson(id)?.name ?? t('common.someone'))).join(', ');
}
