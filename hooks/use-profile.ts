import type { UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import type { StoreContext } from '@/store/store-context';

import { useLocalQuery } from './use-local-query';
import { useRequiredContext } from './use-required-context';

/** While `isLicenseInactive` is true, screens show their data read-only. */
export type Profile = Pick<StoreContext, 'user' | 'isDemo' | 'isLicenseInactive' | 'today'>;

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

/** Loads the value for ProfileContext. */
export function useProfileQuery(): UseQueryResult<Profile> {
  return useLocalQuery(['profile'], async ({ user, isDemo, isLicenseInactive, today }) => ({
    user,
    isDemo,
    isLicenseInactive,
    today,
  }));
}
