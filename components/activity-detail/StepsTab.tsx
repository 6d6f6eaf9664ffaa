import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  Figure,
  Icon,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
  Touchable,
} from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { Step } from '@/domain/records';
import { calculateWeightedPercent } from '@/domain/steps';
import type { ProgressForm } from '@/hooks/use-progress-form';
import { useToggleStep } from '@/hooks/use-steps';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';

import { formatStepShare } from './format-step-share';

const stepsText = text.activityDetail.steps;

function StepCheckbox({ step, isDisabled }: { step: Step; isDisabled: boolean }): ReactElement {
  const toggleStep = useToggleStep();
  return (
    <Touchable
      role="checkbox"
      aria-label={step.name}
      aria-checked={step.completed}
      isDisabled={isDisabled}
      onPress={() => toggleStep(step)}
      style={styles.checkbox}
    >
      <Icon
        name={step.completed ? 'checkmark-circle' : 'ellipse-outline'}
        color={step.completed ? 'success' : 'outline'}
        size={30}
      />
    </Touchable>
  );
}

interface StepsTabProps {
  detail: ActivityDetail;
  form: ProgressForm;
  onUseAsProgress: (percent: number) => void;
  onOpenStep: (stepId: string) => void;
}

export function StepsTab({
  detail,
  form,
  onUseAsProgress,
  onOpenStep,
}: StepsTabProps): ReactElement {
  const { steps, activity } = detail;
  if (steps.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title={stepsText.emptyTitle}
        message={stepsText.emptyMessage}
      />
    );
  }
  const percent = calculateWeightedPercent(steps);
  const doneCount = steps.filter((step) => step.completed).length;
  const canUseAsProgress =
    form.isEditable && activity.type === 'task' && percent !== form.progress.percentComplete;
  return (
    <>
      <Card variant="inverse">
        <Row isWrapping justify="space-between">
          <Figure value={percent} unit="%" label={stepsText.doneCount(doneCount, steps.length)} />
          {canUseAsProgress && (
            <Button
              isCompact
              label={stepsText.useAsProgress}
              onPress={() => onUseAsProgress(percent)}
            />
          )}
        </Row>
        <ProgressBar percent={percent} />
      </Card>
      <ListCard>
        {steps.map((step) => (
          <ListRow
            key={step.id}
            title={step.name}
            subtitle={joinDetails(
              step.completed ? stepsText.done : formatPercent(step.percent),
              formatStepShare(step, steps),
            )}
            leadingControl={<StepCheckbox step={step} isDisabled={!detail.isEditable} />}
            onPress={() => onOpenStep(step.id)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: -SPACING.sm,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
