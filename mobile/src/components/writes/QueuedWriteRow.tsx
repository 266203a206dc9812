import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { useWriteProgress } from '../../hooks/useWrite';
import { describeErrorCode } from '../../i18n';
import type { QueuedWrite } from '../../stores/writeStore';
import { radii, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { ActionSheet, ListRow, ProgressBar, Row, Stack, Tag, Text } from '../ui';

/** An unsent write's state. A tap offers to retry, edit or discard it. */
export function QueuedWriteRow({ write, onEdit }: { write: QueuedWrite; onEdit?(): void }): ReactNode {
  const { t } = useTranslation();
  const { writeQueue, services } = useRuntime();
  const { confirm } = useFeedback();
  const isOnline = useIsOnline();
  const progress = useWriteProgress(write.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = write.summary || t('writes.untitled');
  const photo = write.files.find((file) => file.kind === 'photo');
  const isSending = progress !== undefined;
  const waitingText = t(isSending ? 'writes.sending' : isOnline ? 'writes.retrying' : 'writes.offline');

  async function discardWrite(): Promise<void> {
    const question = {
      title: t('writes.discardTitle'),
      message: t('writes.discardMessage'),
      confirmLabel: t('common.discard'),
    };
    if (await confirm({ ...question, isDestructive: true })) writeQueue.discard(write.id);
  }

  return (
    <Stack gap="none">
      <ListRow
        title={title}
        titleContent={
          <Row wrap gap="xs" justify="space-between">
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            {write.errorCode ? (
              <Tag label={t('writes.refused')} tone="danger" icon="alert-circle" />
            ) : (
              !isSending && <Tag label={t('writes.queued')} tone="celebration" icon="clock" />
            )}
          </Row>
        }
        subtitle={write.errorCode ? describeErrorCode(t, write.errorCode) : waitingText}
        icon="send"
        leading={photo && <MediaImage media={photo} style={{ width: 52, height: 52, borderRadius: radii.thumbnail }} />}
        onPress={() => setIsMenuOpen(true)}
      />
      {isSending && write.files.length > 0 && (
        <Stack style={{ padding: spacing.card, paddingTop: 0 }}>
          <ProgressBar fraction={progress} label={t('writes.sending')} />
        </Stack>
      )}
      <ActionSheet
        title={t('writes.menuTitle')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          !isSending && {
            label: t('common.retry'),
            icon: 'refresh-cw',
            onPress: () => (write.errorCode ? writeQueue.retry(write.id) : writeQueue.flush()),
          },
          !isSending &&
            !write.isUnconfirmed &&
            onEdit !== undefined && { label: t('common.edit'), icon: 'edit-2', onPress: onEdit },
          write.summary !== '' && {
            label: t('writes.keepText'),
            icon: 'copy',
            onPress: () => void services.sharing.shareText(write.summary),
          },
          { label: t('common.discard'), icon: 'trash-2', tone: 'danger', onPress: discardWrite },
        ]}
      />
    </Stack>
  );
}
