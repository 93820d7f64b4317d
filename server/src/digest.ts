import { createHash } from 'node:crypto';

/** Returns the SHA-256 of `values`, which must be serializable as JSON. */
export function calculateDigest(values: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('base64url');
}
