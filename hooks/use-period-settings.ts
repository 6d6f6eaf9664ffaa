import type { UseQueryResult } from '@tanstack/react-query';

import type { Organization } from '@/domain/records';
import { savePeriodSettings, type PeriodSettingsInput } from '@/store/mutations/period-settings';
import { getPeriodSettings, hasAnyHours } from '@/store/queries/timesheet-records';

import { useFormSave, type FormSave } from './use-form-save';
import { useLocalQuery } from './use-local-query';

export interface PeriodSettingsState {
  organization: Organization;
  isWeekStartLocked: boolean;
}

export function usePeriodSettings(): UseQueryResult<PeriodSettingsState> {
  return useLocalQuery(['periodSettings'], async (context) => ({
    organization: await getPeriodSettings(context),
    isWeekStartLocked: await hasAnyHours(context),
  }));
}

export function useSavePeriodSettings(): FormSave<PeriodSettingsInput> {
  return useFormSave(savePeriodSettings);
}
