import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import { useServices } from './useRuntime';

/** Returns a function that opens a link in another app, and says so when the phone has none for it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showToast } = useFeedback();
  return (url) => void system.openUrl(url).catch(() => showToast(t('common.cannotOpenLink')));
}
