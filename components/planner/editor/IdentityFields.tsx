import { useMemo, useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { NAME_RULES } from '@/components/planner/form-rules';
import { FormCard } from '@/components/planner/FormCard';
import { createWbsOptions } from '@/components/planner/options';
import { Dropdown, FormTextField } from '@/components/ui';
import { validateActivityCodeUnique } from '@/domain/activity-planning';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { ActivityPlan } from '@/store/queries/activity-plan';
import type { ActivityDraft } from '@/utils/activity-draft';
import { suggestActivityCode } from '@/utils/suggest-code';

import { getDefaultResources } from './create-activity-draft';

const editorText = text.planner.activity;

function validateCode(plan: ActivityPlan, codeText: string): string | true {
  const code = codeText.trim();
  if (code === '') {
    return editorText.codeRequired;
  }
  const activity = { id: plan.activityId, projectId: plan.project.id, code };
  return (
    code === plan.activity?.code ||
    (validateActivityCodeUnique(activity, plan.projectActivities)?.message ?? true)
  );
}

export function IdentityFields({ plan }: { plan: ActivityPlan }): ReactElement {
  const { control, getValues, setValue } = useFormContext<ActivityDraft>();
  const { field: wbsField } = useController({ control, name: 'wbsId' });
  const [isCodeSuggested, setIsCodeSuggested] = useState(!plan.activity);
  const profile = useProfile();
  const wbsOptions = useMemo(
    () => createWbsOptions(plan.nodes, text.planner.wbs.topLevel),
    [plan.nodes],
  );

  /** The ID and the resources of a new activity follow its node until the user changes them. */
  function changeWbs(wbsId: string): void {
    const previousDefaults = getDefaultResources(plan, wbsField.value, profile);
    wbsField.onChange(wbsId);
    if (!plan.activity && getValues('resourceIds').join() === previousDefaults.resourceIds.join()) {
      const { resourceIds, primaryResourceId } = getDefaultResources(plan, wbsId, profile);
      setValue('resourceIds', resourceIds);
      setValue('primaryResourceId', primaryResourceId);
    }
    if (isCodeSuggested) {
      setValue('code', suggestActivityCode(plan.projectActivities, wbsId));
    }
  }

  return (
    <FormCard>
      <FormTextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label={text.planner.name}
        autoFocus={!plan.activity}
      />
      <Dropdown
        label={text.planner.wbs.label}
        options={wbsOptions}
        value={wbsField.value}
        onChange={changeWbs}
      />
      <FormTextField
        control={control}
        name="code"
        rules={{ validate: (code) => validateCode(plan, code) }}
        label={editorText.code}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={() => setIsCodeSuggested(false)}
      />
    </FormCard>
  );
}
