import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { Schemas } from '../../api/types';
import { useQueuedWrites } from '../useWrite';

/** The feed's ref. The list returns to its top on a tap of the Home tab, and when a new post appears there. */
export function useFeedScroll(): RefObject<FlashListRef<Schemas['Post']> | null> {
  const list = useRef<FlashListRef<Schemas['Post']>>(null);
  const newestWriteId = useQueuedWrites('createPost').at(-1)?.id;
  useScrollToTop(list);
  useEffect(() => {
    if (newestWriteId) list.current?.scrollToTop();
  }, [newestWriteId]);
  return list;
}
