import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default leaves a core free, and the server's tests spend much of their time waiting.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Loading the tables and libraries takes longer than most files' tests, so a worker does it once.
    isolate: false,
    globalSetup: 'server/src/testing/blank-database.ts',
    include: ['{packages,server}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
