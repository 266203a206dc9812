import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile, MediaItem } from '../../api/upload';
import { LEVEL_COUNT, useVoiceRecording } from '../../hooks/media/useVoiceRecording';
import { formatDuration } from '../../utils/media';
import { Button, IconButton, Notice, Row, Stack, Text } from '../ui';
import { IsInSheetContext } from '../ui/Sheet';
import { DeniedAccess } from './DeniedAccess';
import { KeepAwake } from './KeepAwake';
import { LevelBars } from './LevelBars';
import { RecordingGuard } from './RecordingGuard';
import { VoicePlayer } from './VoicePlayer';

export interface RecorderProps {
  value: MediaItem | null;
  /** Receives the recorded `file`, or null when the user discards it to record again. */
  onChange(file: LocalFile | null): void;
  maxSeconds: number;
  /** If set, a button calls it when microphone permission is denied. */
  onWriteInstead?(): void;
}

function LevelMeter({ levels }: { levels: number[] }): ReactNode {
  const silence = Array<number>(LEVEL_COUNT - levels.length).fill(0);
  return (
    <Row style={{ width: 220 }}>
      <LevelBars levels={[...silence, ...levels]} height={48} filledFraction={levels.length > 0 ? 1 : 0} />
    </Row>
  );
}

/** Records a voice note with a level meter, and previews it. Render it inside a `Card` or a `Sheet`. */
export function VoiceRecorder({ value, onChange, maxSeconds, onWriteInstead }: RecorderProps): ReactNode {
  const { t } = useTranslation();
  const { state, elapsedSec, levels, start, stop } = useVoiceRecording(maxSeconds, onChange);
  // A sheet has no route. Its `onClose` calls `finishRecording`.
  const isInSheet = use(IsInSheetContext);
  const isRecording = state === 'recording';

  if (value) {
    return (
      <Stack>
        <VoicePlayer media={value} />
        <Button label={t('media.recordAgain')} icon="rotate-ccw" variant="outline" onPress={() => onChange(null)} />
      </Stack>
    );
  }
  if (state === 'denied') return <DeniedAccess access="microphone" onRetry={start} onWriteInstead={onWriteInstead} />;
  return (
    <Stack align="center">
      {state === 'failed' && <Notice tone="danger" icon="alert-circle" message={t('media.recordingFailed')} />}
      {isRecording && <KeepAwake />}
      {!isInSheet && <RecordingGuard />}
      <LevelMeter levels={isRecording ? levels : []} />
      <Text variant="title">
        {t('media.recordingTime', {
          elapsed: formatDuration(isRecording ? elapsedSec : 0),
          limit: formatDuration(maxSeconds),
        })}
      </Text>
      <IconButton
        icon={isRecording ? 'stop-filled' : 'mic'}
        label={t(isRecording ? 'media.stopRecording' : 'media.startRecording')}
        size={76}
        color="onPrimary"
        background={isRecording ? 'danger' : 'primary'}
        isDisabled={state === 'starting'}
        onPress={isRecording ? stop : start}
      />
      <Text variant="label" color="textMuted" align="center">
        {t(isRecording ? 'media.stopHint' : 'media.startHint')}
      </Text>
    </Stack>
  );
}
