import { useTranslation } from 'react-i18next';
import { useDirectory } from './useDirectory';

/** Returns a function that gives the short names of people, separated by commas. */
export function useShortNames(): (...personIds: string[]) => string {
  const { t } = useTranslation();
  const { findPerson, getShortName } = useDirectory();
  return (...personIds) => personIds.map((id) => getShortName(findPerson(id)?.name ?? t('common.someone'))).join(', ');
}
