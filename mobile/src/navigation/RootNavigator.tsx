import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ComponentType, type ReactNode } from 'react';
import { MembershipContext } from '../hooks/useSession';
import { WelcomeScreen } from '../screens/accounts/WelcomeScreen';
import { FEATURES } from './features';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './routes';

const RootStack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactNode {
  const membership = use(MembershipContext);
  return (
    <>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {membership ? (
          <RootStack.Group navigationKey={membership.familyId}>
            <RootStack.Screen name="Tabs" component={MainTabs} />
            {FEATURES.flatMap(({ screens }) => Object.entries(screens)).map(([name, component]) => (
              <RootStack.Screen key={name} name={name as keyof RootRoutes} component={component as ComponentType} />
            ))}
          </RootStack.Group>
        ) : (
          <RootStack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </RootStack.Navigator>
      {membership && FEATURES.map(({ Effects }, index) => Effects && <Effects key={index} />)}
    </>
  );
}
