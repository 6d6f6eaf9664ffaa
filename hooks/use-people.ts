import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { NetworkError } from '@/api/client';
import { inviteUser, type Invitation, type InvitationResult } from '@/api/planner';
import type { RecordFields } from '@/domain/entities';
import type { Resource, User } from '@/domain/records';
import { text } from '@/locales';
import { deleteResource, saveResource, saveUser, type UserFields } from '@/store/mutations/people';
import type { FormInput } from '@/store/mutations/planner-edits';
import {
  countActivitiesByResource,
  listResources,
  type ResourceWithUser,
} from '@/store/queries/people';

import { useFormSave, type FormSave } from './use-form-save';
import { useLocalQuery } from './use-local-query';
import { useSession } from './use-session';

export function useResources(): UseQueryResult<ResourceWithUser[]> {
  return useLocalQuery(['resources'], listResources);
}

export function useActivityCountsByResource(): UseQueryResult<Record<string, number>> {
  return useLocalQuery(['activityCountsByResource'], countActivitiesByResource);
}

export function useSaveUser(): FormSave<Required<FormInput<User, UserFields>>> {
  return useFormSave(saveUser);
}

export function useSaveResource(): FormSave<FormInput<Resource, RecordFields<'resource'>>> {
  return useFormSave(saveResource);
}

export function useDeleteResource(): FormSave<string> {
  return useFormSave(deleteResource, () => text.planner.deleted);
}

export function useInviteUser(): FormSave<Invitation, InvitationResult> {
  const { server } = useSession();
  const { mutate, isPending, error } = useMutation({
    async mutationFn(invitation: Invitation) {
      if (!server) {
        throw new Error(text.planner.people.inviteNeedsServer);
      }
      // The first sync pushes a linked resource that is still queued; the second pulls the user.
      await server.engine.runSync();
      const result = await inviteUser(server.api, invitation);
      await server.engine.runSync();
      return result;
    },
  });
  return {
    save: (invitation, onSaved) => mutate(invitation, { onSuccess: (result) => onSaved(result) }),
    isSaving: isPending,
    saveError:
      error instanceof NetworkError ? text.planner.people.inviteOffline : (error?.message ?? null),
  };
}
