import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { LocalFile } from '../../api/upload';
import { VoiceRecorder } from '../media/VoiceRecorder';
import { Button, Card, Sheet } from '../ui';

interface VoiceNoteSheetProps {
  isOpen: boolean;
  onClose(): void;
  onSend(recording: LocalFile): void;
}

/** A recording stays here when the sheet is closed without sending it. */
export function VoiceNoteSheet({ isOpen, onClose, onSend }: VoiceNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [recording, setRecording] = useState<LocalFile | null>(null);

  function sendRecording(file: LocalFile): void {
    onSend(file);
    setRecording(null);
    onClose();
  }

  return (
    <Sheet title={t('messages.mediaKinds.audio')} isOpen={isOpen} onClose={onClose}>
      <Card>
        <VoiceRecorder
          value={recording}
          onChange={setRecording}
          maxSeconds={LIMITS.voiceNoteSeconds}
          onWriteInstead={onClose}
        />
      </Card>
      {recording && <Button label={t('messages.sendVoiceNote')} icon="send" onPress={() => sendRecording(recording)} />}
    </Sheet>
  );
}
