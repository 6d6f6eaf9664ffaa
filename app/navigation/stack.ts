import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ActivityParamList } from '@/app/activities/routes';
import type { MapParamList } from '@/app/map/routes';
import type { PlannerParamList } from '@/app/planner/routes';
import type { ReminderParamList } from '@/app/reminders/routes';
import type { TimesheetParamList } from '@/app/timesheets/routes';

export type TabParamList = {
  Activities: undefined;
  Map: undefined;
  Timesheets: undefined;
  Planner: undefined;
  Sync: undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParamList>;
} & ActivityParamList &
  MapParamList &
  TimesheetParamList &
  PlannerParamList &
  ReminderParamList;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export const Stack = createNativeStackNavigator<RootParams>();

type RootNavigatorType = typeof Stack;

// Types `useNavigation()` in the layers that cannot import app/.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootNavigatorType {}
}
