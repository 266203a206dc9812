import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/ui';
import { useUnreadMessageCount } from '../hooks/messages/useUnreadMessageCount';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ConversationsScreen } from '../screens/messages/ConversationsScreen';
import { TreeScreen } from '../screens/people/TreeScreen';
import { HomeScreen } from '../screens/posts/HomeScreen';
import { StoriesScreen } from '../screens/stories/StoriesScreen';
import { useTheme } from '../theme';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS: { name: keyof TabRoutes; icon: IconName; component: ComponentType }[] = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Tree', icon: 'users', component: TreeScreen },
  { name: 'Calendar', icon: 'calendar', component: CalendarScreen },
  { name: 'Stories', icon: 'book-open', component: StoriesScreen },
  { name: 'Messages', icon: 'message-circle', component: ConversationsScreen },
];

const TAB_BAR_HEIGHT = 60;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: typography.tabLabel,
        tabBarBadgeStyle: { fontFamily: typography.tabLabel.fontFamily, fontSize: typography.tabLabel.fontSize },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => <Icon name={icon} size={23} color={focused ? 'primary' : 'textMuted'} />,
            tabBarBadge: name === 'Messages' && unreadMessageCount > 0 ? unreadMessageCount : undefined,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
