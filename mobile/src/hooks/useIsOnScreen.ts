import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback } from 'react';

/** Returns a function that tells whether `resourceId` is among the current route's parameters. */
export function useIsOnScreen(): (resourceId: unknown) => boolean {
  const navigation = use(NavigationContainerRefContext);
  return useCallback(
    (resourceId) => Object.values(navigation?.getCurrentRoute()?.params ?? {}).includes(resourceId),
    [navigation],
  );
}
