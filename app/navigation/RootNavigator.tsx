import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { renderActivityScreens } from '@/app/activities/routes';
import { renderMapScreens } from '@/app/map/routes';
import { renderPlannerScreens } from '@/app/planner/routes';
import { renderReminderScreens } from '@/app/reminders/routes';
import { renderApprovalScreens, renderTimesheetScreens } from '@/app/timesheets/routes';
import { isPlanner } from '@/domain/permissions';
import { useMediaBackgroundTasks } from '@/hooks/use-media-background-tasks';
import { useProfile } from '@/hooks/use-profile';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { useTheme } from '@/hooks/use-theme';

import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const { user } = useProfile();
  useMediaBackgroundTasks();
  const animation = useReduceMotion() ? 'none' : 'default';
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {renderActivityScreens()}
        {renderMapScreens()}
        {renderTimesheetScreens()}
        {renderReminderScreens()}
        {isPlanner(user) && renderPlannerScreens()}
        {isPlanner(user) && renderApprovalScreens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
