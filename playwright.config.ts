import { defineConfig } from '@playwright/test';

import {
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_PORT,
  SERVER_URL,
} from './e2e/environment';

const START_TIMEOUT_MILLISECONDS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  globalSetup: './e2e/buildPreviewBundle.ts',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.capture.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: 'node --import tsx dev/e2e-main.ts',
      cwd: 'server',
      url: `${SERVER_URL}/health`,
      env: { HOST: '127.0.0.1', PORT: SERVER_PORT, AUTH_REQUESTS_PER_MINUTE: '10000' },
      timeout: START_TIMEOUT_MILLISECONDS,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `expo start dev --localhost --port ${PREVIEW_PORT}`,
      url: `${PREVIEW_URL}/status`,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: SERVER_URL,
      },
      timeout: START_TIMEOUT_MILLISECONDS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
