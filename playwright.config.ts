import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const PORT = 8765;
const baseURL = `http://localhost:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { baseURL, launchOptions: getLaunchOptions(), actionTimeout: 15_000, locale: 'en-US' },
  webServer: {
    command: `expo serve dev/dist --port ${PORT}`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
  projects: [
    { name: 'phone', testDir: 'e2e', use: { viewport: { width: 390, height: 844 } } },
    {
      name: 'tablet',
      testDir: 'e2e',
      testMatch: /(accessibility|cards|most-missed|practice)\.spec/,
      use: { viewport: { width: 1180, height: 820 }, colorScheme: 'dark' },
    },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
  ],
});
