import type { Project } from '@/domain/records';
import type { ProjectFields } from '@/store/mutations/projects';
import { formatNumberForInput } from '@/utils/format-number';

export type ProjectDraft = Omit<ProjectFields, 'hoursPerDay'> & { hoursPerDayText: string };

const NEW_PROJECT_FIELDS: ProjectFields = {
  name: '',
  code: '',
  dataDate: null,
  workdayStartTime: '08:00',
  workdayEndTime: '17:00',
  hoursPerDay: 8,
  isArchived: false,
};

export function createProjectDraft(project: Project | undefined): ProjectDraft {
  const { name, code, dataDate, workdayStartTime, workdayEndTime, hoursPerDay, isArchived } =
    project ?? NEW_PROJECT_FIELDS;
  const hoursPerDayText = formatNumberForInput(hoursPerDay);
  return { name, code, dataDate, workdayStartTime, workdayEndTime, hoursPerDayText, isArchived };
}
