import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServices } from '../../../../test/fakeServices';
import { AUDIO_BYTES } from '../../../../test/mediaFiles';
import { expoAudio, mediaDevice } from '../../../../test/mediaMocks';
import { RuntimeContext } from '../../useRuntime';
import { useVoiceRecording } from '../useVoiceRecording';

async function startRecording() {
  const services = createFakeServices();
  const onRecorded = jest.fn();
  Object.assign(mediaDevice, { recordedUri: services.files.add(AUDIO_BYTES), isRecording: true });
  const wrapper = ({ children }) => <RuntimeContext value={{ services }}>{children}</RuntimeContext>;
  const { result } = renderHook(() => useVoiceRecording(120, onRecorded), { wrapper });
  await act(() => result.current.start());
  return onRecorded;
}

const expectRecordingSaved = (onRecorded) =>
  waitFor(() => expect(onRecorded).toHaveBeenCalledWith(expect.objectContaining({ kind: 'audio', durationSec: 3 })));

describe('useVoiceRecording', () => {
  it('interrupts the audio of other apps', async () => {
    await startRecording();

    expect(expoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: true, interruptionMode: 'doNotMix' }),
    );
  });

  it('calls onRecorded when a phone call pauses the recorder', async () => {
    const onRecorded = await startRecording();

    mediaDevice.isRecording = false;

    await expectRecordingSaved(onRecorded);
  });

  it('calls onRecorded when the app enters the background', async () => {
    const onRecorded = await startRecording();

    AppState.addEventListener.mock.lastCall[1]('background');

    await expectRecordingSaved(onRecorded);
  });
});
