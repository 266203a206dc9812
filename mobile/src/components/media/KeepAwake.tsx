import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

/** Holds off the screen lock while mounted. The lock suspends the app, and with it a recording or an upload. */
export function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
