import { Camera } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordingTracker } from '../../hooks/media/activeRecording';
import { useImportVideo } from '../../hooks/media/useImportVideo';
import { usePickMedia } from '../../hooks/media/usePickMedia';
import { Button, IconTile, Notice, Stack, Text } from '../ui';
import { DeniedAccess } from './DeniedAccess';
import { RecordingGuard } from './RecordingGuard';
import { VideoCamera } from './VideoCamera';
import { VideoPlayer } from './VideoPlayer';
import type { RecorderProps } from './VoiceRecorder';

type RecorderState = 'idle' | 'filming' | 'saving' | 'failed' | 'tooLong' | 'cameraDenied' | 'microphoneDenied';

/** Records or picks a video, and previews it. Render it inside a `Card`. */
export function VideoRecorder({ value, onChange, maxSeconds, onWriteInstead }: RecorderProps): ReactNode {
  const { t } = useTranslation();
  const pickMedia = usePickMedia();
  const importVideo = useImportVideo();
  const { trackStart, trackEnd } = useRecordingTracker();
  const [state, setState] = useState<RecorderState>('idle');

  async function openCamera(): Promise<void> {
    if (!(await Camera.requestCameraPermissionsAsync()).granted) setState('cameraDenied');
    else if (!(await Camera.requestMicrophonePermissionsAsync()).granted) setState('microphoneDenied');
    else setState('filming');
  }

  async function saveRecording(uri: string, durationSec: number): Promise<void> {
    setState('saving');
    const file = await importVideo(uri, { durationSec }).catch(() => undefined);
    setState(file ? 'idle' : 'failed');
    if (file) onChange(file);
    trackEnd(file !== undefined);
  }

  function handleFailure(): void {
    setState('failed');
    trackEnd(false);
  }

  async function chooseVideo(): Promise<void> {
    const [file] = await pickMedia({ source: 'library', kinds: ['video'] });
    if (!file) return;
    const isTooLong = Math.round(file.durationSec ?? 0) > maxSeconds;
    setState(isTooLong ? 'tooLong' : 'idle');
    if (!isTooLong) onChange(file);
  }

  if (value) {
    return (
      <Stack>
        <VideoPlayer media={value} />
        <Button label={t('media.replaceVideo')} icon="rotate-ccw" variant="outline" onPress={() => onChange(null)} />
      </Stack>
    );
  }
  if (state === 'cameraDenied' || state === 'microphoneDenied') {
    const access = state === 'cameraDenied' ? 'camera' : 'microphone';
    return <DeniedAccess access={access} onRetry={() => setState('idle')} onWriteInstead={onWriteInstead} />;
  }
  if (state === 'filming') {
    return (
      <>
        <RecordingGuard />
        <VideoCamera
          onStart={trackStart}
          maxSeconds={maxSeconds}
          onRecorded={saveRecording}
          onFailure={handleFailure}
          onClose={() => setState('idle')}
        />
      </>
    );
  }
  return (
    <Stack>
      <Stack gap="sm" align="center">
        <IconTile name="video" size={56} />
        <Text color="textMuted">{t('media.videoLimit', { count: maxSeconds })}</Text>
      </Stack>
      {state === 'failed' && <Notice tone="danger" icon="alert-circle" message={t('media.recordingFailed')} />}
      {state === 'tooLong' && (
        <Notice tone="danger" icon="clock" message={t('media.videoTooLong', { count: maxSeconds })} />
      )}
      <Button
        label={t('media.recordVideo')}
        icon="video"
        variant="secondary"
        isLoading={state === 'saving'}
        onPress={openCamera}
      />
      <Button label={t('media.chooseVideo')} icon="film" variant="outline" onPress={chooseVideo} />
    </Stack>
  );
}
