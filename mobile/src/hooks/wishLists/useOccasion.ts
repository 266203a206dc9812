import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { formatPartialDate } from '../../utils/dates';
import { useDirectory } from '../people/useDirectory';

/** Returns a function that formats the occasion of `list`, or returns an empty string if it has none. */
export function useOccasion(): (list: Schemas['WishListSummary']) => string {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  return (list) => {
    if (!list.isForBirthday) return list.event?.title ?? list.occasion;
    const monthDay = /-\d\d-\d\d$/.exec(findPerson(list.personId)?.birthDate ?? '')?.[0];
    return monthDay
      ? t('wishLists.birthdayOn', { date: formatPartialDate(`-${monthDay}`) })
      : t('wishLists.form.birthday');
  };
}
