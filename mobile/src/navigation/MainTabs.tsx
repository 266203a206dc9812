import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabHeader } from '../components/families/TabHeader';
import { DirectoryGate } from '../components/people/DirectoryGate';
import { Icon, Text } from '../components/ui';
import { useUnreadMessageCount } from '../hooks/messages/useUnreadMessageCount';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ConversationsScreen } from '../screens/messages/ConversationsScreen';
import { TreeScreen } from '../screens/people/TreeScreen';
import { HomeScreen } from '../screens/posts/HomeScreen';
import { StoriesScreen } from '../screens/stories/StoriesScreen';
import { radii, useTheme } from '../theme';
import type { IconName } from '../theme/icons';
import { formatBadgeCount } from '../utils/text';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS: { name: keyof TabRoutes; icon: IconName; component: ComponentType }[] = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Tree', icon: 'users', component: TreeScreen },
  { name: 'Calendar', icon: 'calendar', component: CalendarScreen },
  { name: 'Stories', icon: 'book-open', component: StoriesScreen },
  { name: 'Messages', icon: 'message-circle', component: ConversationsScreen },
];

const TAB_BAR_HEIGHT = 62;

/** `iconPill` marks the focused tab by shape as well as by colour. */
function TabIcon({ name, isFocused }: { name: IconName; isFocused: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.iconPill, isFocused && { backgroundColor: colors.primaryTint }]}>
      <Icon name={name} size={22} color={isFocused ? 'primary' : 'textMuted'} />
    </View>
  );
}

function TabLabel({ focused, children }: { focused: boolean; children: string }): ReactNode {
  return (
    <Text
      variant="tabLabel"
      color={focused ? 'primary' : 'textMuted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.label}
    >
      {children}
    </Text>
  );
}

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { typography } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <DirectoryGate header={<TabHeader />}>{children}</DirectoryGate>}
      screenOptions={{
        headerShown: false,
        // `TAB_BAR_HEIGHT` is fixed, so only `TabLabel` scales, up to the size at which five labels fit.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: TabLabel,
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
            tabBarIcon: ({ focused }) => <TabIcon name={icon} isFocused={focused} />,
            tabBarBadge:
              name === 'Messages' && unreadMessageCount > 0 ? formatBadgeCount(unreadMessageCount) : undefined,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  iconPill: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  label: { flexShrink: 0, marginTop: 3, marginHorizontal: -5 },
});
