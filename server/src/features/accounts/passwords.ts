import argon2 from 'argon2';

// The OWASP minimum for argon2id: 19 MiB, 2 iterations, 1 lane.
const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Passwords are normalized, because keyboards encode one accented letter in different ways.

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** With no `passwordHash`, does the same work, so that timing does not reveal unknown accounts. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return argon2.verify(passwordHash, password.normalize('NFKC'));
}
