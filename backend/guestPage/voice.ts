import { LIMITS } from '../src/limits.js';
import {
  clearError,
  getElement,
  GuestError,
  hasFile,
  labels,
  markFileChosen,
  removeFile,
  showError,
  showPreview,
} from './page.js';

const METER_INTERVAL_MS = 100;
const SAMPLE_MIDPOINT = 128;

interface Recording {
  stop(): void;
  result: Promise<Blob>;
}

function formatTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

/** Updates `#voice-level` and `#voice-time`, and calls `onLimit` at `cardVoiceSeconds`. Returns a stop function. */
function startMeter(stream: MediaStream, onLimit: () => void): () => void {
  const meter = getElement<HTMLMeterElement>('voice-level');
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Uint8Array(analyser.fftSize);
  const startTime = Date.now();

  const timer = setInterval(() => {
    const elapsedSec = (Date.now() - startTime) / 1000;
    analyser.getByteTimeDomainData(samples);
    meter.value = Math.sqrt(Math.max(0, Math.max(...samples) / SAMPLE_MIDPOINT - 1));
    getElement('voice-time').textContent = labels.recordingTime
      .replace('{elapsed}', formatTime(elapsedSec))
      .replace('{limit}', formatTime(LIMITS.cardVoiceSeconds));
    if (elapsedSec + METER_INTERVAL_MS / 1000 >= LIMITS.cardVoiceSeconds) onLimit();
  }, METER_INTERVAL_MS);
  meter.hidden = false;

  return () => {
    clearInterval(timer);
    meter.hidden = true;
    void audioContext.close();
  };
}

async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const recorder = new MediaRecorder(stream);
  const stop = (): void => void (recorder.state === 'recording' && recorder.stop());
  const stopMeter = startMeter(stream, stop);
  // A hidden page's timers are slowed, so the limit would be missed.
  document.addEventListener('visibilitychange', stop, { once: true });
  const result = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      stopMeter();
      stream.getTracks().forEach((track) => track.stop());
      resolve(data);
    };
  });
  recorder.start();
  return { stop, result };
}

export interface VoiceField {
  stopRecording(): void;
  /** Ends a running recording, and resolves to the encoded voice note if there is one. */
  getFile(): Promise<Blob | undefined>;
}

export function createVoiceField(): VoiceField {
  const button = getElement<HTMLButtonElement>('record');
  let recording: Recording | undefined;
  let file: Promise<Blob | undefined> = Promise.resolve(undefined);

  function showButton(label: string, isDisabled = false): void {
    button.textContent = label;
    button.disabled = isDisabled;
  }

  async function recordVoiceNote(): Promise<Blob> {
    showButton(labels.waitingForMicrophone, true);
    getElement<HTMLAudioElement>('voice-preview').pause();
    recording = await startRecording().catch(() => undefined);
    if (!recording) throw new GuestError('MICROPHONE_UNAVAILABLE');
    getElement('voice-preview').hidden = true;
    markFileChosen('voice');
    showButton(labels.stopRecording);
    // `encodeAac.js` is large, so it is imported only once a recording has started.
    const encoder = import('./encodeAac.js').then(
      ({ encodeAac }) => encodeAac,
      () => undefined,
    );
    const rawRecording = await recording.result;
    recording = undefined;

    showButton(labels.preparing, true);
    const voiceNote = await (await encoder)?.(rawRecording).catch(() => undefined);
    if (!voiceNote) throw new GuestError('RECORDING_FAILED');
    if (hasFile('voice')) showPreview('voice-preview', voiceNote);
    showButton(labels.recordAgain);
    return voiceNote;
  }

  button.addEventListener('click', () => {
    if (recording) return recording.stop();
    clearError();
    file = recordVoiceNote().catch((error: unknown) => {
      showButton(labels.startRecording);
      removeFile('voice');
      showError(error);
      return undefined;
    });
  });

  return {
    stopRecording: () => recording?.stop(),
    getFile() {
      recording?.stop();
      return file;
    },
  };
}
