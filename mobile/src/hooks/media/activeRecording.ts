import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';

interface ActiveRecording {
  stop(): void;
  /** Resolves to true once the recorder has passed the file to its form, and to false if it failed. */
  result: Promise<boolean>;
}

// The phone has one microphone, so there is at most one recording.
const recordingStore = createStore<ActiveRecording | null>(() => null);

export function useIsRecording(): boolean {
  return useStore(recordingStore, (recording) => recording !== null);
}

/** Stops a running recording and waits for its file. Await it before anything that unmounts a recorder. */
export async function finishRecording(): Promise<boolean> {
  const recording = recordingStore.getState();
  recording?.stop();
  return (await recording?.result) ?? true;
}

interface RecordingTracker {
  trackStart(stop: () => void): void;
  trackEnd(isFileKept: boolean): void;
}

/** For a recorder: makes its recording known to `finishRecording` and `useIsRecording`. */
export function useRecordingTracker(): RecordingTracker {
  const resolveResult = useRef<(isFileKept: boolean) => void>(undefined);
  const [tracker] = useState<RecordingTracker>(() => ({
    trackStart(stop) {
      recordingStore.setState({ stop, result: new Promise((resolve) => (resolveResult.current = resolve)) }, true);
    },
    trackEnd(isFileKept) {
      if (!resolveResult.current) return;
      recordingStore.setState(null, true);
      resolveResult.current(isFileKept);
      resolveResult.current = undefined;
    },
  }));
  useEffect(() => () => tracker.trackEnd(false), [tracker]);
  return tracker;
}

/** Returns a handler that finishes a running recording, then calls the `save` of the render that has its file. */
export function useSaveAfterRecording(save: () => unknown): () => Promise<void> {
  const isRecording = useIsRecording();
  const [finishedCount, setFinishedCount] = useState(0);
  const saveLatest = useEffectEvent(save);

  useEffect(() => {
    if (finishedCount > 0) saveLatest();
  }, [finishedCount]);

  return async () => {
    if (!isRecording) save();
    else if (await finishRecording()) setFinishedCount((count) => count + 1);
  };
}
