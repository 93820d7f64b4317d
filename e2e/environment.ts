import { existsSync } from 'node:fs';
import path from 'node:path';

const basePort = Number(process.env.E2E_PORT ?? 4300);

export const SERVER_PORT = String(basePort);
export const PREVIEW_PORT = String(basePort + 1);
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` or a browser on `PATH`. With neither, Playwright uses its own. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
