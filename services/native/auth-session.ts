import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthSessionService } from '@/services/core-services';

const REDIRECT_URI = 'workface://auth';

export const nativeAuthSession: AuthSessionService = {
  redirectUri: REDIRECT_URI,
  async openSignInPage(url) {
    // An ephemeral session leaves nothing in the browser of a phone that a crew shares.
    const result = await openAuthSessionAsync(url, REDIRECT_URI, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};
