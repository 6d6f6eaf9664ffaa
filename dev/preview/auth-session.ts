import type { AuthSessionService } from '@/services/core-services';

const POPUP_FEATURES = 'width=420,height=720';
const CLOSE_POLL_INTERVAL_MS = 300;

/** Opens the sign-in page in a popup; public/auth-callback.html reports the redirect. */
export const popupAuthSession: AuthSessionService = {
  redirectUri: `${window.location.origin}/auth-callback.html`,
  openSignInPage: (url) =>
    new Promise((resolve, reject) => {
      const popup = window.open(url, 'workface-sign-in', POPUP_FEATURES);
      if (!popup) {
        reject(new Error('The browser blocked the sign-in popup'));
        return;
      }
      const channel = new BroadcastChannel('workface-auth');
      const closeTimer = setInterval(
        () => popup.closed && finishSession(null),
        CLOSE_POLL_INTERVAL_MS,
      );
      channel.onmessage = (event: MessageEvent<string>) => finishSession(event.data);

      function finishSession(redirectUrl: string | null): void {
        clearInterval(closeTimer);
        channel.close();
        popup?.close();
        resolve(redirectUrl);
      }
    }),
};
