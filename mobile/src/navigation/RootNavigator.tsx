import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ComponentType, type ReactNode } from 'react';
import { DirectoryGate } from '../components/people/DirectoryGate';
import { AccountContext, MembershipContext } from '../hooks/useSession';
import { ONBOARDING_SCREENS, SIGNED_OUT_SCREENS } from './entryScreens';
import { FEATURES } from './features';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './routes';
import { usePendingLinks } from './usePendingLinks';

const RootStack = createNativeStackNavigator<RootRoutes>();

const FAMILY_SCREENS: Record<string, ComponentType<never>> = Object.assign(
  { Tabs: MainTabs },
  ...FEATURES.map(({ screens }) => screens),
);

/** Routes that stay usable while `listPeople` has no data. `Tabs` has a `DirectoryGate` around each tab. */
const UNGATED_ROUTES: (keyof RootRoutes)[] = [
  'Tabs',
  'About',
  'AcceptInvite',
  'Appearance',
  'Archive',
  'ChangeEmail',
  'ChangePassword',
  'Composer',
  'DeleteAccount',
  'Devices',
  'EventForm',
  'FamilySettings',
  'JoinFamily',
  'NewFamily',
  'Settings',
  'TripForm',
  'UnsentWrites',
  'You',
];

export function RootNavigator(): ReactNode {
  const account = use(AccountContext);
  const membership = use(MembershipContext);
  const screens = membership ? FAMILY_SCREENS : account ? ONBOARDING_SCREENS : SIGNED_OUT_SCREENS;
  usePendingLinks();

  // A change of `navigationKey` resets the stack to its first route.
  return (
    <>
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          membership && !UNGATED_ROUTES.includes(route.name) ? <DirectoryGate>{children}</DirectoryGate> : children
        }
      >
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
