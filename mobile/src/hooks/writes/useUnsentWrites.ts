import type { QueuedWrite } from '../../stores/writeStore';
import { useQueuedWrites } from '../useWrite';

export function useUnsentWrites(): QueuedWrite[] {
  return useQueuedWrites();
}
