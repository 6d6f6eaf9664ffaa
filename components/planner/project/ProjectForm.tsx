import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { NAME_RULES, requireUniqueText } from '@/components/planner/form-rules';
import { FormCard } from '@/components/planner/FormCard';
import { FormTitle } from '@/components/planner/FormTitle';
import { SaveFooter } from '@/components/planner/SaveFooter';
import {
  DateField,
  DiscardSheet,
  FormTextField,
  ListCard,
  NavigationBar,
  Screen,
  SwitchRow,
} from '@/components/ui';
import { parseHours } from '@/domain/hours';
import type { Project } from '@/domain/records';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSaveProject } from '@/hooks/use-projects';
import { text } from '@/locales';
import { suggestProjectCode } from '@/utils/suggest-code';

import { createProjectDraft } from './project-draft';
import { WorkdayFields } from './WorkdayFields';

const projectText = text.planner.project;

interface ProjectFormProps {
  /** Undefined creates a project. */
  project: Project | undefined;
  usedCodes: string[];
  onSaved: (projectId: string) => void;
}

export function ProjectForm({ project, usedCodes, onSaved }: ProjectFormProps): ReactElement {
  const [original] = useState(project);
  const [isCodeSuggested, setIsCodeSuggested] = useState(!original);
  const { save, isSaving, saveError } = useSaveProject();
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: createProjectDraft(original),
  });
  const guard = useDiscardGuard(formState.isDirty);
  const codeMessages = { required: projectText.codeRequired, inUse: projectText.codeInUse };

  const saveProject = handleSubmit(({ hoursPerDayText, ...fields }) =>
    save({ original, fields: { ...fields, hoursPerDay: parseHours(hoursPerDayText) } }, (id) => {
      guard.allowLeaving();
      onSaved(id);
    }),
  );

  function suggestCode(name: string): void {
    if (isCodeSuggested) {
      setValue('code', suggestProjectCode(name, usedCodes), {
        shouldValidate: formState.isSubmitted,
      });
    }
  }

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <SaveFooter
          saveLabel={projectText.save}
          isSaving={isSaving}
          saveError={saveError}
          onSave={saveProject}
        />
      }
    >
      <FormTitle title={original ? projectText.editTitle : projectText.newTitle} />
      <FormCard>
        <FormTextField
          control={control}
          name="name"
          rules={NAME_RULES}
          label={text.planner.name}
          autoFocus={!original}
          onChangeText={suggestCode}
        />
        <FormTextField
          control={control}
          name="code"
          rules={requireUniqueText(usedCodes, original?.code, codeMessages)}
          label={projectText.code}
          hint={projectText.codeHint}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={() => setIsCodeSuggested(false)}
        />
        <Controller
          control={control}
          name="dataDate"
          render={({ field }) => (
            <DateField
              label={projectText.dataDate}
              hint={projectText.dataDateHint}
              value={field.value}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      </FormCard>
      <WorkdayFields control={control} />
      {original && (
        <ListCard>
          <Controller
            control={control}
            name="isArchived"
            render={({ field }) => (
              <SwitchRow
                title={projectText.archived}
                subtitle={projectText.archivedHint}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListCard>
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
