import { setAudioModeAsync } from 'expo-audio';

/**
 * Pauses other apps' sound, and plays with the silent switch on. While recording is allowed, iOS plays
 * through the earpiece.
 */
export function configureAudioSession(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
