import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppInfo } from '../../hooks/settings/useAppInfo';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../theme';
import { EmptyState, Stack } from '../ui';

/** Replaces `children` below `minimumBuild`, and prompts once per `latestBuild`. Does neither if `getAppInfo` fails. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { services, session } = useRuntime();
  const { confirm } = useFeedback();
  const { release } = useAppInfo();
  const { buildNumber } = services.system;
  const openUrl = useOpenUrl();
  const { minimumBuild = 0, latestBuild = 0, storeUrl } = release ?? {};
  const isUpdateRequired = buildNumber < minimumBuild;
  const openStore = (): void => void (storeUrl && openUrl(storeUrl));

  const offerUpdate = useEffectEvent(async (build: number) => {
    if (build <= Math.max(buildNumber, session.getState().offeredBuild)) return;
    session.setState({ offeredBuild: build });
    const question = { title: t('settings.update.optionalTitle'), message: t('settings.update.optionalMessage') };
    if (
      await confirm({ ...question, confirmLabel: t('settings.update.action'), cancelLabel: t('settings.update.later') })
    )
      openStore();
  });

  useEffect(() => {
    if (!isUpdateRequired) void offerUpdate(latestBuild);
  }, [isUpdateRequired, latestBuild]);

  if (!isUpdateRequired) return children;
  return (
    <Stack grow justify="center" style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="download-cloud"
        title={t('settings.update.requiredTitle')}
        message={t('settings.update.requiredMessage')}
        action={storeUrl ? { label: t('settings.update.action'), onPress: openStore } : undefined}
      />
    </Stack>
  );
}
