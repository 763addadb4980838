import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const chromium =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => CHROMIUM_NAMES.map((name) => join(folder, name)))
    .find(existsSync);
if (!chromium)
  throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');

const SPEECH = /dictation/i;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/start-server.ts',
  // Much of the time is spent waiting for polls and toasts.
  workers: 2,
  projects: [
    { name: 'screens', grepInvert: SPEECH },
    // Alone, because Whisper crawls when it shares its cores.
    { name: 'speech', grep: SPEECH, dependencies: ['screens'], workers: 1 },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 360_000,
  expect: { timeout: 60_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromium },
  },
});
