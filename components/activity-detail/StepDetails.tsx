import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  Button,
  Card,
  DetailTitle,
  DiscardSheet,
  FieldError,
  NavigationBar,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Tag,
  Text,
} from '@/components/ui';
import type { Step } from '@/domain/records';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useStepForm } from '@/hooks/use-steps';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';
import { joinDetails } from '@/utils/format-text';

import { formatStepShare } from './format-step-share';
import { PercentStepper } from './PercentStepper';

const PERCENT_PRESETS = [25, 50, 75, 100];
const stepsText = text.activityDetail.steps;

interface StepDetailsProps {
  step: Step;
  detail: ActivityDetail;
}

export function StepDetails({ step, detail }: StepDetailsProps): ReactElement {
  const navigation = useNavigation();
  const { activity, steps, wbsPath, isEditable } = detail;
  const form = useStepForm(step, isEditable);
  const guard = useDiscardGuard(form.isDirty && !form.isSaving);
  const position = stepsText.position(steps.indexOf(step) + 1, steps.length);

  function leaveScreen(): void {
    guard.allowLeaving();
    navigation.goBack();
  }

  const footer = isEditable && (
    <Stack>
      <FieldError message={form.saveError} />
      <Button
        label={stepsText.save}
        isDisabled={!form.isDirty || form.percentError !== undefined}
        isLoading={form.isSaving}
        onPress={() => form.save(leaveScreen)}
      />
    </Stack>
  );

  return (
    <Screen header={<NavigationBar />} footer={footer}>
      <DetailTitle
        overline={joinDetails(activity.code, wbsPath.at(-1), activity.name)}
        title={step.name}
      >
        <Row isWrapping>
          {step.completed && <Tag isPlain tone="success" icon="checkmark" label={stepsText.done} />}
          <Text variant="caption">{joinDetails(position, formatStepShare(step, steps))}</Text>
        </Row>
      </DetailTitle>
      <SectionHeader title={stepsText.description} />
      <Card>
        <Text selectable color={step.description ? 'onSurface' : 'onSurfaceVariant'}>
          {step.description || stepsText.noDescription}
        </Text>
      </Card>
      <SectionHeader title={stepsText.progress} />
      <Card>
        <PercentStepper
          label={stepsText.percent}
          percent={form.percent}
          percentText={form.percentText}
          presets={PERCENT_PRESETS}
          error={form.percentError}
          isDisabled={!isEditable}
          onChangePercent={(percent) => form.setPercentText(String(percent))}
          onChangeText={form.setPercentText}
        />
      </Card>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
