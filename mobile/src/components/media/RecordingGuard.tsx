import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { finishRecording, useIsRecording } from '../../hooks/media/activeRecording';

/** Delays leaving the screen until a running recording has reached the form's draft. */
export function RecordingGuard(): ReactNode {
  const navigation = useNavigation();
  usePreventRemove(useIsRecording(), ({ data }) => {
    void finishRecording().then((isFileKept) => isFileKept && navigation.dispatch(data.action));
  });
  return null;
}
