import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { useWriteProgress } from '../../hooks/writes/useUnsentWrites';
import { useWriteActions } from '../../hooks/writes/useWriteActions';
import type { QueuedWrite } from '../../stores/writeStore';
import { ActionSheet } from '../ui';

interface WriteMenuProps {
  write: QueuedWrite;
  isOpen: boolean;
  onClose(): void;
  onEdit?(): void;
}

export function WriteMenu({ write, isOpen, onClose, onEdit }: WriteMenuProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { canDiscard, confirmDiscard, retry } = useWriteActions(write);
  const isSending = useWriteProgress(write.id) !== undefined;
  return (
    <ActionSheet
      title={t(write.isUnconfirmed ? 'writes.unconfirmedTitle' : 'writes.menuTitle')}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        !isSending && { label: t('common.retry'), icon: 'refresh-cw', onPress: retry },
        onEdit !== undefined && { label: t('common.edit'), icon: 'edit-2', onPress: onEdit },
        write.summary !== '' && {
          label: t('writes.keepText'),
          icon: 'copy',
          onPress: () => void sharing.shareText(write.summary),
        },
        canDiscard && {
          label: t('common.discard'),
          icon: 'trash-2',
          tone: 'danger',
          onPress: () => void confirmDiscard(),
        },
      ]}
    />
  );
}
