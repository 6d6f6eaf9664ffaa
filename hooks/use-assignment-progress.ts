import {
  saveAssignmentProgress,
  type SaveAssignmentProgressInput,
} from '@/store/mutations/assignment-progress';

import { useFormSave, type FormSave } from './use-form-save';

export function useSaveAssignmentProgress(): FormSave<SaveAssignmentProgressInput> {
  return useFormSave(saveAssignmentProgress);
}
