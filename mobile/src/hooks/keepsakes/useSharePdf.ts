import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import type { Download } from '../../services/types';
import { useFeedback } from '../useFeedback';
import { useServices } from '../useRuntime';

const SHOWN_CHARACTER_COUNT = 8;

/**
 * Shares `download`, then shows the unprintable characters of `printCheck`. The share sheet would cover an earlier
 * toast.
 */
export function useSharePdf(): (download: Download, printCheck: Schemas['PrintCheck']) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showToast } = useFeedback();
  return async (download, { unprintableCharacters }) => {
    await sharing.shareDownload(download);
    const characters = unprintableCharacters.slice(0, SHOWN_CHARACTER_COUNT).join(' ');
    if (characters) showToast(t('keepsakes.unprintable', { characters }));
  };
}
