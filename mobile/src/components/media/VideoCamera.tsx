import { CameraView, type CameraType } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatDuration } from '../../utils/media';
import { IconButton, Row, Text } from '../ui';
import { KeepAwake } from './KeepAwake';

interface VideoCameraProps {
  maxSeconds: number;
  /** Receives a function that stops the recording. */
  onStart?(stop: () => void): void;
  onRecorded(uri: string, durationSec: number): void;
  onFailure(): void;
  onClose(): void;
}

function RecordingTime({ maxSeconds }: { maxSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedSec((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="label" color="onMedia" style={styles.time}>
      {t('media.recordingTime', {
        elapsed: formatDuration(Math.min(elapsedSec, maxSeconds)),
        limit: formatDuration(maxSeconds),
      })}
    </Text>
  );
}

/** A camera preview with a record button. Requires camera and microphone permission. */
export function VideoCamera({ maxSeconds, onStart, onRecorded, onFailure, onClose }: VideoCameraProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('front');
  const [state, setState] = useState<'starting' | 'ready' | 'recording'>('starting');
  const isRecording = state === 'recording';

  async function recordVideo(): Promise<void> {
    setState('recording');
    onStart?.(() => camera.current?.stopRecording());
    const startTime = Date.now();
    const video = await camera.current?.recordAsync({ maxDuration: maxSeconds, codec: 'avc1' }).catch(() => undefined);
    if (video?.uri) onRecorded(video.uri, Math.min(maxSeconds, (Date.now() - startTime) / 1000));
    else onFailure();
  }

  const overlayButton = { color: 'onMedia', background: 'scrim', isDisabled: isRecording } as const;
  return (
    <View style={styles.viewfinder}>
      <CameraView
        ref={camera}
        mode="video"
        facing={facing}
        videoQuality="720p"
        onCameraReady={() => setState((current) => (current === 'starting' ? 'ready' : current))}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
      {isRecording && <KeepAwake />}
      {isRecording && <RecordingTime maxSeconds={maxSeconds} />}
      <Row justify="space-around" style={styles.controls}>
        <IconButton {...overlayButton} icon="x" label={t('common.close')} onPress={onClose} />
        <IconButton
          icon={isRecording ? 'stop-filled' : 'video'}
          label={t(isRecording ? 'media.stopRecording' : 'media.startRecording')}
          size={72}
          color="onPrimary"
          background="danger"
          isDisabled={state === 'starting'}
          onPress={isRecording ? () => camera.current?.stopRecording() : recordVideo}
        />
        <IconButton
          {...overlayButton}
          icon="refresh-cw"
          label={t('media.flipCamera')}
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    aspectRatio: 4 / 5,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.mediaBackground,
  },
  controls: { position: 'absolute', left: 0, right: 0, bottom: spacing.lg },
  time: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.danger,
  },
}));
