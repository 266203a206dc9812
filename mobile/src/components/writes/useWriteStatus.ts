import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../hooks/useIsOnline';
import { useWriteProgress } from '../../hooks/writes/useUnsentWrites';
import { describeErrorCode } from '../../i18n';
import type { QueuedWrite } from '../../stores/writeStore';
import { isCreate } from '../../sync/writeOrder';
import { describeMediaPosition } from '../../utils/media';
import type { Tag } from '../ui';

interface WriteStatus {
  tag: ComponentProps<typeof Tag>;
  explanation: string;
  /** The uploaded fraction, while the write's files are being sent. */
  uploadProgress?: number;
}

function describeRefusal(t: TFunction, { files, refusedFileId }: QueuedWrite, errorCode: string): string {
  const reason = describeErrorCode(t, errorCode);
  const index = files.findIndex(({ id }) => id === refusedFileId);
  if (index < 0 || files.length === 1) return reason;
  return t('writes.refusedFile', { file: describeMediaPosition(t, files, index), reason });
}

export function useWriteStatus(write: QueuedWrite): WriteStatus {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const progress = useWriteProgress(write.id);
  if (write.errorCode) {
    const label = t(isCreate(write) ? 'writes.refused' : 'writes.refusedChange');
    return {
      tag: { label, tone: 'danger', icon: 'alert-circle' },
      explanation: describeRefusal(t, write, write.errorCode),
    };
  }
  if (progress !== undefined) {
    const uploadProgress = write.files.length > 0 ? progress : undefined;
    return { tag: { label: t('writes.sending'), tone: 'neutral', icon: 'send' }, explanation: '', uploadProgress };
  }
  const waitingText = t(isConnected ? 'writes.retrying' : 'writes.offline');
  return {
    tag: { label: t('writes.queued'), tone: 'celebration', icon: 'clock' },
    explanation: write.isUnconfirmed ? t('writes.unconfirmed') : waitingText,
  };
}
