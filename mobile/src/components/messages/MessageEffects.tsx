import type { ReactNode } from 'react';
import { useMessageEvents } from '../../hooks/messages/useMessageEvents';

export function MessageEffects(): ReactNode {
  useMessageEvents();
  return null;
}
