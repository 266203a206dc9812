import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { LocalFile } from '../../api/upload';
import { useServices } from '../useRuntime';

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

/** Records AAC. It stops, and keeps what it has, at `maxSeconds` or when the app leaves the foreground. */
export function useVoiceRecording(maxSeconds: number, onRecorded: (file: LocalFile) => void): VoiceRecording {
  const { files } = useServices();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState<RecordingState>('idle');
  const [meter, setMeter] = useState({ elapsedSec: 0, levels: [] as number[] });
  const isRecording = useRef(false);

  async function start(): Promise<void> {
    setState('starting');
    setMeter({ elapsedSec: 0, levels: [] });
    try {
      if (!(await requestRecordingPermissionsAsync()).granted) return setState('denied');
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      // Passing the options gives each recording a file of its own.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
      isRecording.current = true;
      setState('recording');
    } catch {
      setState('failed');
    }
  }

  async function stop(): Promise<void> {
    if (!isRecording.current) return;
    isRecording.current = false;
    try {
      const durationSec = Math.max(meter.elapsedSec, recorder.getStatus().durationMillis / 1000);
      await recorder.stop();

      if (!recorder.uri) return setState('failed');
      onRecorded({ ...(await files.importFile(recorder.uri)), kind: 'audio', durationSec });
      setState('idle');
    } catch {
      setState('failed');
    }
  }

  const sampleMeter = useEffectEvent(() => {
    if (!isRecording.current) return;
    const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
    const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
    setMeter(({ levels }) => ({ elapsedSec: durationMillis / 1000, levels: [...levels, level].slice(-LEVEL_COUNT) }));
    if (durationMillis + SAMPLE_INTERVAL_MS >= maxSeconds * 1000) void stop();
  });
  const handleAppState = useEffectEvent((appState: string) => void (appState === 'background' && stop()));

  useEffect(() => {
    if (state !== 'recording') return undefined;
    const timer = setInterval(() => sampleMeter(), SAMPLE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => handleAppState(appState));
    return () => {
      clearInterval(timer);
      subscription.remove();
      // While recording is allowed, iOS plays sound through the earpiece.
      setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(() => undefined);
    };
  }, [state]);

  return { state, ...meter, start, stop };
}
