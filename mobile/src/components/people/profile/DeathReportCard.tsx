import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useDirectory } from '../../../hooks/people/useDirectory';
import { usePeopleMutation } from '../../../hooks/people/usePeople';
import { useFeedback } from '../../../hooks/useFeedback';
import { useAccount } from '../../../hooks/useSession';
import { formatDate, formatPartialDate } from '../../../utils/dates';
import { Button, Card, ErrorNotice, Text } from '../../ui';

/** Renders the death report of `profile`, with the viewer's permitted actions: object, confirm or withdraw. */
export function DeathReportCard({ profile }: { profile: Schemas['Profile'] }): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { findByUserId } = useDirectory();
  const accountId = useAccount().id;
  const confirmation = usePeopleMutation('confirmDeathReport');
  const cancellation = usePeopleMutation('cancelDeathReport');
  const report = profile.deathReport;
  const isHolder = profile.userId === accountId;
  if (!report || (report.status === 'final' && !isHolder)) return null;

  const request = { path: { personId: profile.id } };
  const isReporter = report.reporterId === accountId;
  const values = {
    name: profile.name,
    reporterName: findByUserId(report.reporterId)?.name ?? t('common.someone'),
    deathDate: formatPartialDate(report.deathDate),
    deadline: formatDate(new Date(report.objectionDeadline)),
  };

  async function confirmReport(): Promise<void> {
    const question = {
      title: t('people.death.confirmTitle', values),
      message: t('people.death.confirmMessage'),
      confirmLabel: t('people.death.confirm'),
    };
    if (await confirm(question)) confirmation.mutate(request);
  }

  return (
    <Card background="memorialTint">
      <Text variant="title">{t(isHolder ? 'people.death.holderTitle' : 'people.death.reportedTitle', values)}</Text>
      <Text>{t(isHolder ? 'people.death.holderMessage' : `people.death.statuses.${report.status}`, values)}</Text>
      <ErrorNotice error={confirmation.error ?? cancellation.error} />
      {(isHolder || isReporter) && (
        <Button
          label={t(isHolder ? 'people.death.object' : 'people.death.withdraw')}
          variant={isHolder ? 'primary' : 'outline'}
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate(request)}
        />
      )}
      {report.canConfirm && (
        <Button label={t('people.death.confirm')} isLoading={confirmation.isPending} onPress={confirmReport} />
      )}
    </Card>
  );
}
