import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { MediaImage } from '../../components/media/MediaImage';
import {
  Button,
  Card,
  CardSkeleton,
  EmptyState,
  Notice,
  QueryView,
  Row,
  Screen,
  Tag,
  Text,
  Touchable,
  useFeedback,
} from '../../components/ui';
import { useReports, useResolveReport } from '../../hooks/settings/useReports';
import { radii } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';

const THUMBNAIL_STYLE = { width: 88, height: 88, borderRadius: radii.thumbnail };

function ReportCard({ report }: { report: Schemas['Report'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const resolveReport = useResolveReport();
  const { type, authorName, text, media } = report;
  const resolveWith = (action: 'dismiss' | 'remove'): void =>
    resolveReport.mutate({ path: { reportId: report.id }, body: { action } }, { onError: showError });

  async function confirmRemoval(): Promise<void> {
    const question =
      type === 'person'
        ? {
            title: t('families.settings.removeTitle', { name: authorName }),
            message: t('families.settings.removeMessage'),
          }
        : { title: t('settings.reports.removeTitle'), message: t('settings.reports.removeMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.remove'), isDestructive: true })) resolveWith('remove');
  }

  return (
    <Card>
      <Row justify="space-between">
        <Tag label={t(`settings.reports.types.${type}`)} tone="accent" icon="flag" />
        <Text variant="caption" color="textMuted">
          {formatRelativeTime(t, report.createdAt)}
        </Text>
      </Row>
      <Text variant="rowTitle">{type === 'person' ? authorName : t('settings.reports.by', { name: authorName })}</Text>
      {text !== '' && <Text>{text}</Text>}
      {media.length > 0 && (
        <Row wrap>
          {media.map((item, initialIndex) => (
            <Touchable
              key={item.id}
              label={t('settings.reports.openMedia')}
              onPress={() => navigation.navigate('MediaViewer', { media, initialIndex })}
            >
              <MediaImage media={item} style={THUMBNAIL_STYLE} />
            </Touchable>
          ))}
        </Row>
      )}
      <Notice tone="neutral" icon="message-square" message={t('settings.reports.reason', report)} />
      <Row>
        <Button
          label={t('settings.reports.dismiss')}
          variant="outline"
          grow
          isDisabled={resolveReport.isPending}
          onPress={() => resolveWith('dismiss')}
        />
        <Button
          label={t('common.remove')}
          variant="danger"
          grow
          isDisabled={resolveReport.isPending}
          onPress={confirmRemoval}
        />
      </Row>
    </Card>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const reports = useReports();
  return (
    <Screen title={t('settings.reports.title')} onRefresh={reports.refetch}>
      <QueryView query={reports} skeleton={<CardSkeleton cardCount={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="check"
              backIcon="flag"
              title={t('settings.reports.emptyTitle')}
              message={t('settings.reports.emptyMessage')}
            />
          ) : (
            items.map((report) => <ReportCard key={report.id} report={report} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
