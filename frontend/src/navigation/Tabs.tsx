import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { t } from '../i18n';
import type { TabParams } from '../routes';
import { MoreScreen } from '../screens/MoreScreen';
import { MySessionsScreen } from '../screens/MySessionsScreen';
import { PassesScreen } from '../screens/PassesScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { typography, useTheme } from '../theme';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParams>();

function getTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={23} color={focused ? 'action' : 'textSecondary'} />,
  };
}

export function Tabs(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: typography.tab,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen name="Schedule" component={ScheduleScreen} options={getTabOptions(t('schedule.title'), 'calendar')} />
      <Tab.Screen
        name="MySessions"
        component={MySessionsScreen}
        options={getTabOptions(t('bookings.title'), 'check-circle')}
      />
      <Tab.Screen name="Passes" component={PassesScreen} options={getTabOptions(t('passes.title'), 'credit-card')} />
      <Tab.Screen name="More" component={MoreScreen} options={getTabOptions(t('more.title'), 'grid')} />
    </Tab.Navigator>
  );
}
