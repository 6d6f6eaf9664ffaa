import type { Timestamp } from '@/domain/dates';
import type { Role, User } from '@/domain/records';

import type { ApiClient } from './client';
import type { paths } from './schema';

type GetReply<Path extends '/field-updates' | '/activities/{id}/geocoding'> =
  paths[Path]['get']['responses'][200]['content']['application/json'];

export type FieldUpdates = GetReply<'/field-updates'>;
export type GeocodingState = GetReply<'/activities/{id}/geocoding'>['state'];

export interface Invitation {
  name: string;
  email: string;
  role: Role;
  /** Null creates a resource for the person. */
  resourceId: string | null;
}

export interface InvitationResult {
  user: User;
  isInvitationSent: boolean;
}

const FIELD_UPDATE_COUNT = 12;

export function inviteUser(api: ApiClient, invitation: Invitation): Promise<InvitationResult> {
  return api.sendRequest((client) => client.POST('/users', { body: invitation }));
}

export function fetchFieldUpdates(api: ApiClient, todayStart: Timestamp): Promise<FieldUpdates> {
  const query = { todayStart, limit: FIELD_UPDATE_COUNT };
  return api.sendRequest((client) => client.GET('/field-updates', { params: { query } }));
}

export async function fetchGeocodingState(api: ApiClient, id: string): Promise<GeocodingState> {
  const { state } = await api.sendRequest((client) =>
    client.GET('/activities/{id}/geocoding', { params: { path: { id } } }),
  );
  return state;
}
