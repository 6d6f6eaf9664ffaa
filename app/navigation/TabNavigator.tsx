import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ActivitiesScreen } from '@/app/activities/ActivitiesScreen';
import { MapScreen } from '@/app/map/MapScreen';
import { PlannerScreen } from '@/app/planner/PlannerScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { TimesheetsScreen } from '@/app/timesheets/TimesheetsScreen';
import { createTabIcon, TabBar } from '@/components/ui';
import { isPlanner } from '@/domain/permissions';
import { useProfile } from '@/hooks/use-profile';
import { useQueueCounts } from '@/hooks/use-sync-problems';
import { text } from '@/locales';

import type { TabParamList } from './stack';

const Tab = createBottomTabNavigator<TabParamList>();

const { tabs } = text.shell;
const OPTIONS = {
  activities: { title: tabs.activities, tabBarIcon: createTabIcon('list', 'list-outline') },
  map: { title: tabs.map, tabBarIcon: createTabIcon('map', 'map-outline') },
  timesheets: { title: tabs.timesheets, tabBarIcon: createTabIcon('time', 'time-outline') },
  planner: { title: tabs.planner, tabBarIcon: createTabIcon('git-network', 'git-network-outline') },
  sync: { title: tabs.sync, tabBarIcon: createTabIcon('sync-circle', 'sync-circle-outline') },
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const { user } = useProfile();
  const counts = useQueueCounts().data;
  const problemCount = counts ? counts.conflictCount + counts.rejectionCount : 0;
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Activities" component={ActivitiesScreen} options={OPTIONS.activities} />
      <Tab.Screen name="Map" component={MapScreen} options={OPTIONS.map} />
      <Tab.Screen name="Timesheets" component={TimesheetsScreen} options={OPTIONS.timesheets} />
      {isPlanner(user) && (
        <Tab.Screen name="Planner" component={PlannerScreen} options={OPTIONS.planner} />
      )}
      <Tab.Screen
        name="Sync"
        component={SettingsScreen}
        options={{ ...OPTIONS.sync, tabBarBadge: problemCount || undefined }}
      />
    </Tab.Navigator>
  );
}
