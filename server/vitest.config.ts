import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Test files share a process, so that each analysis worker starts once per process.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
