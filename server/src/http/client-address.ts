import type { Context } from 'hono';

import type { AppEnv } from './router';

/**
 * Each trusted proxy appends its peer's address to X-Forwarded-For. Entries before the last
 * `trustedProxyCount` come from the client and are ignored.
 */
export function getClientAddress(context: Context<AppEnv>, trustedProxyCount: number): string {
  const peerAddress = context.env.incoming.socket.remoteAddress ?? '';
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, peerAddress];
  return (addresses.at(-1 - trustedProxyCount) ?? peerAddress).trim();
}
