import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingWrite } from '../../hooks/writes/useUnsentWrites';
import type { QueuedWrite } from '../../stores/writeStore';
import { ProgressBar, Row, Stack, Tag, Text, Touchable } from '../ui';
import { useWriteStatus } from './useWriteStatus';
import { WriteMenu } from './WriteMenu';

interface PendingTagProps {
  resourceId: string;
  justify?: 'flex-start' | 'flex-end';
  /** Adds "Edit" to the menu. */
  onEdit?(): void;
}

function WriteTag({ write, justify, onEdit }: Omit<PendingTagProps, 'resourceId'> & { write: QueuedWrite }): ReactNode {
  const { t } = useTranslation();
  const { tag, explanation, uploadProgress } = useWriteStatus(write);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Stack gap="xs">
      <Touchable
        label={[tag.label, explanation].filter(Boolean).join(', ')}
        hitSlop={10}
        onPress={() => setIsMenuOpen(true)}
      >
        <Row wrap justify={justify}>
          <Tag {...tag} />
          {explanation !== '' && (
            <Text variant="caption" color={write.errorCode ? 'danger' : 'textMuted'}>
              {explanation}
            </Text>
          )}
        </Row>
      </Touchable>
      {uploadProgress !== undefined && <ProgressBar fraction={uploadProgress} label={t('writes.sending')} />}
      <WriteMenu write={write} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} onEdit={onEdit} />
    </Stack>
  );
}

/** Marks a resource that has an unsent write, and renders nothing otherwise. It is a button, so it goes beside other ones. */
export function PendingTag({ resourceId, ...props }: PendingTagProps): ReactNode {
  const write = usePendingWrite(resourceId);
  return write && <WriteTag write={write} {...props} />;
}
