import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{server,packages,tools}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
