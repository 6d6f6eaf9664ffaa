export const METRO_PORT = Number(process.env.METRO_PORT || 8081);
export const METRO_URL = `http://localhost:${METRO_PORT}`;
export const PREVIEW_URL = `${METRO_URL}/preview.html`;

/** The environment in which Metro serves the preview's pages beside the phone bundles. */
export const METRO_SETTINGS = {
  EXPO_PUBLIC_FOLDER: 'dev/preview/public',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** The server settings that let the preview call the API and receive the sign-in redirect. */
export const PREVIEW_SERVER_SETTINGS = {
  CORS_ORIGINS: METRO_URL,
  AUTH_REDIRECT_URIS: `${METRO_URL}/auth-callback.html`,
};
