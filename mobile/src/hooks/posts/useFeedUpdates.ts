import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { invalidateOperations } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { useRuntime } from '../useRuntime';
import { useSocketEvent } from '../useSocketEvent';

const TOP_ZONE_HEIGHT = 300;

/**
 * Keeps the feed and the cards above it current. New posts are fetched only while the reader is at the
 * top, so that nothing moves under their thumb. Returns the function that takes the scroll offset.
 */
export function useFeedUpdates(): (scrollOffset: number) => void {
  const { queryClient } = useRuntime();
  const state = useRef({ isAtTop: true, hasNews: false });

  function fetchNews(): void {
    if (!state.current.isAtTop || !state.current.hasNews) return;
    state.current.hasNews = false;
    void invalidateOperations(queryClient, ['listPosts']);
  }

  useSocketEvent<{ target?: Schemas['Target'] }>('notification:new', ({ target }) => {
    if (target?.type === 'card') void invalidateOperations(queryClient, ['listCards', 'getCard']);
    if (target?.type !== 'post') return;
    void invalidateOperations(queryClient, ['getPost', 'listComments']);
    state.current.hasNews = true;
    fetchNews();
  });

  useFocusEffect(
    useCallback(() => {
      for (const operationId of state.current.isAtTop ? ['listPosts', 'listCards'] : []) {
        void queryClient.refetchQueries(
          { queryKey: [operationId], type: 'active', stale: true },
          { cancelRefetch: false },
        );
      }
    }, [queryClient]),
  );

  return (scrollOffset) => {
    state.current.isAtTop = scrollOffset < TOP_ZONE_HEIGHT;
    fetchNews();
  };
}
