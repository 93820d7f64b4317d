import { fileURLToPath } from 'node:url';

// This module is one level below the package root both in src/ and, bundled, in dist/.
export const CONTENT_DIRECTORY = fileURLToPath(new URL('../content', import.meta.url));
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WORKER_ENTRY_PATH = fileURLToPath(new URL('worker-entry.js', import.meta.url));
