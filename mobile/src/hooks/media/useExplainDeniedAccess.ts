import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useServices } from '../useRuntime';

export type DeviceAccess = 'camera' | 'microphone' | 'library';

/** Returns a function that explains why `access` is required and offers to open the system settings. */
export function useExplainDeniedAccess(): (access: DeviceAccess) => Promise<void> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { system } = useServices();
  return async (access) => {
    const isConfirmed = await confirm({
      title: t(`media.denied.${access}.title`),
      message: t(`media.denied.${access}.message`),
      confirmLabel: t('media.openSettings'),
      cancelLabel: t('media.notNow'),
    });
    if (isConfirmed) await system.openSettings();
  };
}
