import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { Schemas } from '../api/types';
import { DESTINATIONS } from '../utils/destinations';

/** Returns a function that opens a target of the current family. */
export function useOpenTarget(): (target: Schemas['Target']) => void {
  const navigation = useNavigation();
  return (target) =>
    navigation.dispatch(({ routes, index }) => {
      const { name, params } = DESTINATIONS[target.type](target.id);
      const currentRoute = routes[index];
      // Navigating to the current screen's name would swap its content in place, and Back would skip it.
      const isOtherContent =
        currentRoute?.name === name && JSON.stringify(currentRoute.params) !== JSON.stringify(params);
      if (isOtherContent && name !== 'Tabs') return StackActions.push(name, params);
      return CommonActions.navigate(name, params, { pop: name === 'Tabs' });
    });
}
