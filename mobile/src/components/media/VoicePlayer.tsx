import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaItem } from '../../api/upload';
import { configureAudioSession } from '../../hooks/media/audioSession';
import { usePlayback } from '../../hooks/media/usePlayback';
import { useFeedback } from '../../hooks/useFeedback';
import { formatDuration } from '../../utils/media';
import { IconButton, Row, Text } from '../ui';
import { LevelBars } from './LevelBars';

const BAR_PATTERN = [0.3, 0.75, 0.5, 1, 0.6, 0.35, 0.8, 0.55, 0.9, 0.4, 0.65];
const BAR_PITCH = 6;
// The combined width of the play button, the time label and their gaps.
const CONTROLS_WIDTH = 92;
const UPDATE_INTERVAL_MS = 150;

interface ControlsProps {
  durationSec: number;
  positionSec?: number;
  isPlaying?: boolean;
  onToggle(): void;
}

function VoiceControls({ durationSec, positionSec = 0, isPlaying = false, onToggle }: ControlsProps): ReactNode {
  const { t } = useTranslation();
  const [barCount, setBarCount] = useState(BAR_PATTERN.length);
  const levels = Array.from({ length: barCount }, (_bar, index) => BAR_PATTERN[index % BAR_PATTERN.length] ?? 0);
  return (
    <Row
      onLayout={({ nativeEvent }) => setBarCount(Math.floor((nativeEvent.layout.width - CONTROLS_WIDTH) / BAR_PITCH))}
    >
      <IconButton
        icon={isPlaying ? 'pause' : 'play-filled'}
        label={t(isPlaying ? 'media.pauseVoice' : 'media.playVoice')}
        color="onPrimary"
        background="primary"
        onPress={onToggle}
      />
      <LevelBars levels={levels} height={26} filledFraction={durationSec > 0 ? positionSec / durationSec : 0} />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {formatDuration(Math.max(0, durationSec - positionSec))}
      </Text>
    </Row>
  );
}

function ActiveVoice({ uri, durationSec, onEnd }: { uri: string; durationSec: number; onEnd(): void }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const player = useAudioPlayer(uri, { updateInterval: UPDATE_INTERVAL_MS });
  const { playing, currentTime, didJustFinish, error } = useAudioPlayerStatus(player);
  const handleEnd = useEffectEvent(() => {
    if (error) showToast(t('media.playbackFailed'));
    onEnd();
  });

  useEffect(() => player.play(), [player]);
  useEffect(() => {
    if (didJustFinish || error) handleEnd();
  }, [didJustFinish, error]);

  return (
    <VoiceControls
      durationSec={durationSec}
      positionSec={currentTime}
      isPlaying={playing}
      onToggle={() => (playing ? player.pause() : player.play())}
    />
  );
}

/** Plays the voice note `media`. Fills its parent's width, and requires a light background. */
export function VoicePlayer({ media }: { media: MediaItem }): ReactNode {
  const playback = usePlayback(media);
  const durationSec = media.durationSec ?? 0;

  async function startPlayback(): Promise<void> {
    await configureAudioSession('playback');
    await playback.start();
  }

  if (playback.uri) return <ActiveVoice uri={playback.uri} durationSec={durationSec} onEnd={playback.stop} />;
  return <VoiceControls durationSec={durationSec} onToggle={startPlayback} />;
}
