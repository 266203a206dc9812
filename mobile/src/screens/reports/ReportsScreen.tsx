import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { MediaView } from '../../components/media/MediaView';
import {
  Button,
  ButtonRow,
  Card,
  CardSkeleton,
  EmptyState,
  Notice,
  QueryView,
  Row,
  Screen,
  Tag,
  Text,
} from '../../components/ui';
import { useReports, useResolveReport } from '../../hooks/reports/useReports';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFeedback } from '../../hooks/useFeedback';
import { formatRelativeTime } from '../../utils/dates';

function describeRemoval(
  t: TFunction,
  { type, authorName: name }: Schemas['Report'],
): { title: string; message: string } {
  if (type === 'person')
    return { title: t('families.settings.removeTitle', { name }), message: t('families.settings.removeMessage') };
  if (type === 'profile')
    return {
      title: t('reports.clearProfileTitle', { name }),
      message: t('reports.clearProfileMessage'),
    };
  return { title: t('reports.removeTitle'), message: t('reports.removeMessage') };
}

function ReportCard({ report }: { report: Schemas['Report'] }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const resolveReport = useResolveReport();
  const { type, authorName, text, media } = report;
  const isAboutPerson = type === 'person' || type === 'profile';
  const resolveWith = (action: 'dismiss' | 'remove'): Promise<unknown> =>
    resolveReport.mutateAsync({ path: { reportId: report.id }, body: { action } });
  const confirmRemoval = (): Promise<void> =>
    runConfirmed({ ...describeRemoval(t, report), confirmLabel: t('common.remove') }, () => resolveWith('remove'));

  return (
    <Card>
      <Row justify="space-between">
        <Tag label={t(`reports.types.${type}`)} tone="danger" icon="flag" />
        <Text variant="caption" color="textMuted">
          {formatRelativeTime(t, report.createdAt)}
        </Text>
      </Row>
      {authorName !== '' && (
        <Text variant="rowTitle">{isAboutPerson ? authorName : t('reports.by', { name: authorName })}</Text>
      )}
      {text !== '' && <Text>{text}</Text>}
      {media.map((item) => (
        <MediaView key={item.id} media={item} />
      ))}
      <Notice tone="neutral" icon="message-square" message={t('reports.reason', report)} />
      <ButtonRow>
        <Button
          label={t('reports.dismiss')}
          variant="outline"
          grow
          isDisabled={resolveReport.isPending}
          onPress={() => resolveWith('dismiss').catch(showError)}
        />
        <Button
          label={t('common.remove')}
          variant="danger"
          grow
          isDisabled={resolveReport.isPending}
          onPress={confirmRemoval}
        />
      </ButtonRow>
    </Card>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const reports = useReports();
  return (
    <Screen title={t('reports.title')} onRefresh={reports.refetch}>
      <QueryView query={reports} skeleton={<CardSkeleton cardCount={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="check"
              backIcon="flag"
              title={t('reports.emptyTitle')}
              message={t('reports.emptyMessage')}
            />
          ) : (
            items.map((report) => <ReportCard key={report.id} report={report} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
