import type { UseQueryResult } from '@tanstack/react-query';

import type { RecordFields } from '@/domain/entities';
import type { CodeType, UdfDef } from '@/domain/records';
import { text } from '@/locales';
import {
  deleteCodeType,
  deleteUdfDef,
  saveCodeType,
  saveUdfDef,
} from '@/store/mutations/definitions';
import type { FormInput } from '@/store/mutations/planner-edits';
import { listCodeTypes, listStoredCodeValues, listUdfDefs } from '@/store/queries/definitions';

import { useFormSave, type FormSave } from './use-form-save';
import { useLocalQuery } from './use-local-query';

export function useCodeTypes(): UseQueryResult<CodeType[]> {
  return useLocalQuery(['codeTypes'], listCodeTypes);
}

export function useStoredCodeValues(codeTypeId: string | undefined): UseQueryResult<string[]> {
  return useLocalQuery(['storedCodeValues', codeTypeId], async (context) =>
    codeTypeId ? listStoredCodeValues(context, codeTypeId) : [],
  );
}

export function useSaveCodeType(): FormSave<FormInput<CodeType, RecordFields<'codeType'>>> {
  return useFormSave(saveCodeType);
}

export function useDeleteCodeType(): FormSave<string> {
  return useFormSave(deleteCodeType, () => text.planner.deleted);
}

export function useUdfDefs(): UseQueryResult<UdfDef[]> {
  return useLocalQuery(['udfDefs'], listUdfDefs);
}

export function useSaveUdfDef(): FormSave<FormInput<UdfDef, RecordFields<'udfDef'>>> {
  return useFormSave(saveUdfDef);
}

export function useDeleteUdfDef(): FormSave<string> {
  return useFormSave(deleteUdfDef, () => text.planner.deleted);
}
