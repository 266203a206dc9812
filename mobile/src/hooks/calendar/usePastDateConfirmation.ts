import { useTranslation } from 'react-i18next';
import { formatDay, parseCalendarDate } from '../../utils/dates';
import type { Confirmation } from '../useFeedback';

/** Returns a function that builds the question for saving an event or a trip on a past `date`. */
export function usePastDateConfirmation(): (kind: 'event' | 'trip', date: string) => Confirmation {
  const { t } = useTranslation();
  return (kind, date) => ({
    title: t('calendar.pastDate.title'),
    message: t(`calendar.pastDate.${kind}`, { day: formatDay(parseCalendarDate(date)) }),
    confirmLabel: t('calendar.pastDate.keep'),
    cancelLabel: t('calendar.pastDate.change'),
  });
}
