import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { Schemas } from '../api/types';
import { DESTINATIONS } from '../utils/destinations';

/** Returns a function that navigates to `target` in the current family. */
export function useOpenTarget(): (target: Schemas['Target']) => void {
  const navigation = useNavigation();
  return (target) =>
    navigation.dispatch(({ routes, index }) => {
      const { name, params } = DESTINATIONS[target.type](target.id);
      const currentRoute = routes[index];
      // `navigate` with the current route's `name` replaces its params, so Back would skip the previous content.
      const isOtherContent =
        currentRoute?.name === name && JSON.stringify(currentRoute.params) !== JSON.stringify(params);
      if (isOtherContent && name !== 'Tabs') return StackActions.push(name, params);
      return CommonActions.navigate(name, params, { pop: name === 'Tabs' });
    });
}
