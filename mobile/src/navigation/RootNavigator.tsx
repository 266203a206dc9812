import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ComponentType, type ReactNode } from 'react';
import { AccountContext, MembershipContext } from '../hooks/useSession';
import { ONBOARDING_SCREENS, SIGNED_OUT_SCREENS } from './entryScreens';
import { FEATURES } from './features';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './routes';
import { useLinkRouting } from './useLinkRouting';

const RootStack = createNativeStackNavigator<RootRoutes>();

const FAMILY_SCREENS: Record<string, ComponentType<never>> = Object.assign(
  { Tabs: MainTabs },
  ...FEATURES.map(({ screens }) => screens),
);

export function RootNavigator(): ReactNode {
  const account = use(AccountContext);
  const membership = use(MembershipContext);
  const screens = membership ? FAMILY_SCREENS : account ? ONBOARDING_SCREENS : SIGNED_OUT_SCREENS;
  useLinkRouting();

  // A new navigation key resets the stack to its first screen.
  return (
    <>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Group navigationKey={membership?.familyId ?? account?.id ?? 'signedOut'}>
          {Object.entries(screens).map(([name, component]) => (
            <RootStack.Screen key={name} name={name as keyof RootRoutes} component={component as ComponentType} />
          ))}
        </RootStack.Group>
      </RootStack.Navigator>
      {membership && FEATURES.map(({ Effects }, index) => Effects && <Effects key={index} />)}
    </>
  );
}
