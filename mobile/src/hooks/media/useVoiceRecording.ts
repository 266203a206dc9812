import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { LocalFile } from '../../api/upload';
import { useServices } from '../useRuntime';
import { useRecordingTracker } from './activeRecording';
import { configureAudioSession } from './audioSession';
import { stopOtherPlayers } from './usePlayback';

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  isMeteringEnabled: true,
};
const SAMPLE_INTERVAL_MS = 120;
const SILENCE_DECIBELS = -55;
export const LEVEL_COUNT = 28;

type RecordingState = 'idle' | 'starting' | 'recording' | 'denied' | 'failed';

interface VoiceRecording {
  state: RecordingState;
  elapsedSec: number;
  /** The latest input levels, from 0 to 1, oldest first. */
  levels: number[];
  start(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Records AAC. Stops and retains the recording at `maxSeconds`, on an interruption, or when the app leaves the
 * foreground.
 */
export function useVoiceRecording(maxSeconds: number, onRecorded: (file: LocalFile) => void): VoiceRecording {
  const { files } = useServices();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState<RecordingState>('idle');
  const [meter, setMeter] = useState({ elapsedSec: 0, levels: [] as number[] });
  const isRecording = useRef(false);
  const recordedSec = useRef(0);
  const { trackStart, trackEnd } = useRecordingTracker();

  async function start(): Promise<void> {
    setState('starting');
    setMeter({ elapsedSec: 0, levels: [] });
    try {
      if (!(await requestRecordingPermissionsAsync()).granted) return setState('denied');
      stopOtherPlayers();
      await configureAudioSession('recording');
      // Passing `RECORDING_OPTIONS` creates a new file for each recording.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
      isRecording.current = true;
      recordedSec.current = 0;
      trackStart(() => void stop());
      setState('recording');
    } catch {
      setState('failed');
    }
  }

  async function stop(): Promise<void> {
    if (!isRecording.current) return;
    isRecording.current = false;
    try {
      const durationSec = Math.max(recordedSec.current, recorder.getStatus().durationMillis / 1000);
      await recorder.stop();

      if (!recorder.uri) throw new Error('recorder.uri is null after stop().');
      onRecorded({ ...(await files.importFile(recorder.uri)), kind: 'audio', durationSec });
      setState('idle');
      trackEnd(true);
    } catch {
      setState('failed');
      trackEnd(false);
    }
  }

  const sampleMeter = useEffectEvent(() => {
    if (!isRecording.current) return;
    const { durationMillis, metering = SILENCE_DECIBELS, isRecording: isCapturing } = recorder.getStatus();
    recordedSec.current = Math.max(recordedSec.current, durationMillis / 1000);
    const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
    setMeter(({ levels }) => ({ elapsedSec: durationMillis / 1000, levels: [...levels, level].slice(-LEVEL_COUNT) }));
    // On iOS a call or an alarm pauses the recorder, and it may never resume.
    const isInterrupted = !isCapturing && durationMillis > 0;
    if (isInterrupted || durationMillis + SAMPLE_INTERVAL_MS >= maxSeconds * 1000) void stop();
  });
  const handleAppState = useEffectEvent((appState: string) => void (appState === 'background' && stop()));

  useEffect(() => {
    if (state !== 'recording') return undefined;
    const timer = setInterval(() => sampleMeter(), SAMPLE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => handleAppState(appState));
    return () => {
      clearInterval(timer);
      subscription.remove();
      configureAudioSession('playback').catch(() => undefined);
    };
  }, [state]);

  return { state, ...meter, start, stop };
}
