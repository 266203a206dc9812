import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '../../api/types';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFeedback } from '../../hooks/useFeedback';
import { AccountContext } from '../../hooks/useSession';
import { spacing, useTheme } from '../../theme';
import { Button, ErrorNotice, IconTile, Stack, Text } from '../ui';

function Question({ report, onClose }: { report: Schemas['OwnDeathReport']; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { showToast } = useFeedback();
  const cancellation = useApiMutation('cancelDeathReport');
  const isMember = use(AccountContext)?.memberships.some(({ personId }) => personId === report.personId);
  const values = { ...report, reporterName: report.reporterName ?? t('common.someone') };

  function cancelReport(): void {
    cancellation.mutateAsync({ path: { personId: report.personId } }).then(
      () => showToast(t('people.death.question.cancelled')),
      () => undefined,
    );
  }

  return (
    <Modal
      aria-label={t('people.death.holderTitle')}
      visible
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ScrollView
        style={{ backgroundColor: colors.memorialTint }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: spacing.xl,
          paddingTop: insets.top + spacing.xl,
          paddingBottom: insets.bottom + spacing.xl,
        }}
      >
        <Stack grow gap="lg" align="center" justify="center" style={{ flexBasis: 'auto', paddingBottom: spacing.xl }}>
          <IconTile name="heart" tone="celebration" size={96} />
          <Text role="heading" variant="display" align="center">
            {t('people.death.holderTitle')}
          </Text>
          <Text variant="title" align="center">
            {t('people.death.question.report', values)}
          </Text>
          <Text align="center">{t(report.isFinal ? 'people.death.question.final' : 'people.death.question.open')}</Text>
          {!isMember && <Text align="center">{t('people.death.question.formerMember', values)}</Text>}
        </Stack>
        <Stack gap="sm">
          <ErrorNotice error={cancellation.error} />
          <Button label={t('people.death.object')} isLoading={cancellation.isPending} onPress={cancelReport} />
          <Button label={t('people.death.question.dismiss')} variant="text" onPress={onClose} />
        </Stack>
      </ScrollView>
    </Modal>
  );
}

/** Covers the app while the account's holder is reported dead. A dismissal lasts until the app starts again. */
export function DeathReportQuestion(): ReactNode {
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  // An account that a release up to 1.2.0 stored has no `deathReports` until it is fetched again.
  const reports = use(AccountContext)?.deathReports ?? [];
  const report = reports.find(({ personId }) => !dismissedIds.includes(personId));
  if (!report) return null;
  return (
    <Question
      key={report.personId}
      report={report}
      onClose={() => setDismissedIds([...dismissedIds, report.personId])}
    />
  );
}
