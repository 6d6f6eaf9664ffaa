import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type ButtonAction, EmptyState, type IconName } from '@/components/ui';
import { isPlanner } from '@/domain/permissions';
import { useHasProjects } from '@/hooks/use-activity-list';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';

/** The part of the window's height in which the state is centered. */
const HEIGHT_RATIO = 0.65;

function useNextStep(): { message: string; action?: ButtonAction } {
  const navigation = useNavigation();
  const { user, isDemo, isLicenseInactive } = useProfile();
  const hasProjects = useHasProjects();
  const { empty } = text.activities;

  if (!isPlanner(user) || isLicenseInactive) {
    return { message: empty.memberMessage };
  }
  if (hasProjects) {
    const openPlanner = (): void => navigation.navigate('Tabs', { screen: 'Planner' });
    return {
      message: empty.addActivityMessage,
      action: { label: empty.openPlanner, onPress: openPlanner },
    };
  }
  const createProject = (): void => navigation.navigate('ProjectEditor', {});
  return {
    message: isDemo ? empty.demoMessage : empty.plannerMessage,
    action: { label: empty.createProject, icon: 'add', onPress: createProject },
  };
}

/** For a user who has no activity at all. A planner is led to the next step. */
export function NoActivitiesState({ icon }: { icon: IconName }): ReactElement {
  const { height } = useWindowDimensions();
  const nextStep = useNextStep();
  return (
    <View style={{ minHeight: height * HEIGHT_RATIO }}>
      <EmptyState icon={icon} title={text.activities.empty.title} {...nextStep} />
    </View>
  );
}
