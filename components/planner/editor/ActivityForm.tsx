import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { DeleteButton } from '@/components/planner/DeleteButton';
import { FormTitle } from '@/components/planner/FormTitle';
import { SaveFooter } from '@/components/planner/SaveFooter';
import { DiscardSheet, NavigationBar, Screen } from '@/components/ui';
import { useDeleteActivity, useSaveActivityPlan } from '@/hooks/use-activity-plan';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { ActivityPlan } from '@/store/queries/activity-plan';

import { CodeFields, UdfFields } from './CodeAndUdfFields';
import { createActivityDraft } from './create-activity-draft';
import { IdentityFields } from './IdentityFields';
import { LocationSection } from './LocationSection';
import { PredecessorSection } from './PredecessorSection';
import { ResourceSection } from './ResourceSection';
import { ScheduleFields } from './ScheduleFields';
import { StepSection } from './StepSection';
import { TopicSection } from './TopicSection';

const editorText = text.planner.activity;

interface ActivityFormProps {
  plan: ActivityPlan;
  onSaved: () => void;
  onDeleted: () => void;
}

export function ActivityForm({ plan, onSaved, onDeleted }: ActivityFormProps): ReactElement {
  const form = useForm({ defaultValues: createActivityDraft(plan, useProfile()) });
  const { isDirty, errors } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const { save, isSaving, saveError } = useSaveActivityPlan();
  const deletion = useDeleteActivity();
  const { activity, project } = plan;

  function leaveWith(navigateAway: () => void): void {
    guard.allowLeaving();
    navigateAway();
  }

  const footer = (
    <SaveFooter
      saveLabel={editorText.save}
      isSaving={isSaving}
      saveError={Object.keys(errors).length > 0 ? editorText.fixErrors : saveError}
      onSave={form.handleSubmit((draft) => save({ plan, draft }, () => leaveWith(onSaved)))}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen header={<NavigationBar />} footer={footer}>
        <FormTitle
          overline={project.name}
          title={activity ? editorText.editTitle : editorText.newTitle}
        />
        <IdentityFields plan={plan} />
        <ScheduleFields hoursPerDay={project.hoursPerDay} />
        <ResourceSection />
        <LocationSection plan={plan} />
        <StepSection />
        <PredecessorSection projectId={project.id} activityId={plan.activityId} />
        <CodeFields codeTypes={plan.codes.map((code) => code.definition)} />
        <UdfFields udfDefs={plan.udfs.map((udf) => udf.definition)} />
        <TopicSection />
        {activity && (
          <DeleteButton
            label={editorText.delete}
            recordName={activity.name}
            message={editorText.deleteMessage}
            deletion={deletion}
            input={activity.id}
            onDeleted={() => leaveWith(onDeleted)}
          />
        )}
        <DiscardSheet guard={guard} />
      </Screen>
    </FormProvider>
  );
}
