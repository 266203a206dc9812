import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

/** Disables the screen lock while mounted, because locking suspends a recording or an upload. */
export function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
