import { createHash, randomBytes } from 'node:crypto';

const SECRET_BYTE_COUNT = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** SHA-256 in base64url, which is also PKCE's S256 transformation. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
