import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import { useServices } from './useRuntime';

/** Returns a function that opens `url` in another app, and shows a toast if no app can handle it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showToast } = useFeedback();
  return (url) => void system.openUrl(url).catch(() => showToast(t('common.cannotOpenLink')));
}
