import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const NONE = "'none'";

/** CSP names a web address by its origin, and an app link by its scheme. */
function getCspSource(uri: string): string {
  const url = new URL(uri);
  return url.protocol.startsWith('http') ? url.origin : url.protocol;
}

/**
 * Allows no inline script or style and nothing from another origin. Browsers apply `form-action`
 * to the redirect after a form too, so `redirectUris` lists the targets outside this server.
 */
export function setPageHeaders(redirectUris: string[] = []): MiddlewareHandler {
  const setSecureHeaders = secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: [SELF],
      baseUri: [NONE],
      objectSrc: [NONE],
      frameAncestors: [NONE],
      formAction: [SELF, ...redirectUris.map(getCspSource)],
    },
    // A popup that signs in needs its opener.
    crossOriginOpenerPolicy: false,
    // With no-referrer, browsers send `Origin: null`, which fails the CSRF check.
    referrerPolicy: 'same-origin',
    // The HTTPS proxy decides this for the whole domain.
    strictTransportSecurity: false,
    xFrameOptions: 'DENY',
  });
  return (context, next) =>
    setSecureHeaders(context, async () => {
      await next();
      context.header('Cache-Control', 'no-store');
    });
}
