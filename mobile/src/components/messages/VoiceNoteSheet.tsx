import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { LocalFile } from '../../api/upload';
import { finishRecording } from '../../hooks/media/activeRecording';
import { useDraft } from '../../hooks/useDraft';
import { VoiceRecorder } from '../media/VoiceRecorder';
import { Button, Card, Sheet } from '../ui';

interface VoiceNoteSheetProps {
  conversationId: string;
  isOpen: boolean;
  onClose(): void;
  onSend(recording: LocalFile): void;
}

/** A recording, even a running one, stays in a draft when the sheet is closed without sending it. */
export function VoiceNoteSheet({ conversationId, isOpen, onClose, onSend }: VoiceNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft<{ recording: LocalFile | null }>(`voiceNote:${conversationId}`, { recording: null });
  const { recording } = draft.value;

  function sendRecording(file: LocalFile): void {
    onSend(file);
    draft.clear();
    onClose();
  }

  return (
    <Sheet title={t('messages.mediaKinds.audio')} isOpen={isOpen} onClose={() => void finishRecording().then(onClose)}>
      <Card>
        <VoiceRecorder
          value={recording}
          onChange={(file) => draft.update({ recording: file })}
          maxSeconds={LIMITS.voiceNoteSeconds}
          onWriteInstead={onClose}
        />
      </Card>
      {recording && <Button label={t('messages.sendVoiceNote')} icon="send" onPress={() => sendRecording(recording)} />}
    </Sheet>
  );
}
