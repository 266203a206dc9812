import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { Schemas } from '../../api/types';
import { usePendingWrite } from '../writes/useUnsentWrites';

/** The feed's ref. The list returns to its top on a tap of the Home tab, and when a new post appears there. */
export function useFeedScroll(posts: Schemas['Post'][] | undefined): RefObject<FlashListRef<Schemas['Post']> | null> {
  const list = useRef<FlashListRef<Schemas['Post']>>(null);
  const firstPostId = posts?.[0]?.id ?? '';
  const unsentPostId = usePendingWrite(firstPostId)?.operationId === 'createPost' ? firstPostId : undefined;
  useScrollToTop(list);
  useEffect(() => {
    if (unsentPostId) list.current?.scrollToTop();
  }, [unsentPostId]);
  return list;
}
