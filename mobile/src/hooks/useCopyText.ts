import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/** Returns a function that copies `text` and confirms it with a toast. */
export function useCopyText(): (text: string, confirmation?: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return async (text, confirmation = t('common.copied')) => {
    await setStringAsync(text);
    showToast(confirmation);
  };
}
