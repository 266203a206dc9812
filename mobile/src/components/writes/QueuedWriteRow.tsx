import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueuedWrite } from '../../stores/writeStore';
import { radii, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { ListRow, ProgressBar, Row, Stack, Tag, Text } from '../ui';
import { useWriteStatus } from './useWriteStatus';
import { WriteMenu } from './WriteMenu';

/** An unsent write and its state, in the list of all of them. */
export function QueuedWriteRow({ write, onEdit }: { write: QueuedWrite; onEdit?(): void }): ReactNode {
  const { t } = useTranslation();
  const { tag, explanation, uploadProgress } = useWriteStatus(write);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = write.summary.split('\n')[0] || t('writes.untitled');
  const photo = write.files.find((file) => file.kind === 'photo');

  return (
    <Stack gap="none">
      <ListRow
        title={title}
        titleContent={
          <Row wrap gap="xs" justify="space-between">
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <Tag {...tag} />
          </Row>
        }
        subtitle={explanation || undefined}
        icon="send"
        leading={photo && <MediaImage media={photo} style={{ width: 52, height: 52, borderRadius: radii.thumbnail }} />}
        onPress={() => setIsMenuOpen(true)}
      />
      {uploadProgress !== undefined && (
        <Stack style={{ padding: spacing.card, paddingTop: 0 }}>
          <ProgressBar fraction={uploadProgress} label={t('writes.sending')} />
        </Stack>
      )}
      <WriteMenu write={write} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} onEdit={onEdit} />
    </Stack>
  );
}
