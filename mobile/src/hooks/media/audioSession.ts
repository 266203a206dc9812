import { setAudioModeAsync } from 'expo-audio';

/**
 * Interrupts other apps' audio and ignores the silent switch. With `purpose` "recording", iOS routes playback to the
 * earpiece.
 */
export function configureAudioSession(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
