import { createHash } from 'node:crypto';

export function calculateDigest(values: (string | null)[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('base64url');
}
