import { defineConfig } from '@playwright/test';

import { EXPO_ENVIRONMENT } from './dev/scripts/processes';
import { API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';
import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';

const SERVER_START_TIMEOUT_MS = 900_000;
const [width, height] = (process.env.VIEWPORT ?? '390x844').split('x').map(Number);

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width, height },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    ...(['light', 'dark'] as const).map((colorScheme) => ({
      name: colorScheme,
      testMatch: 'screenshots/*.spec.ts',
      use: { colorScheme },
    })),
  ],
  webServer: [
    {
      command: 'tsx e2e/support/startApi.ts',
      url: `${API_URL}/ready`,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm run build:preview && sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      url: APP_URL,
      env: { ...EXPO_ENVIRONMENT, CI: '1' },
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
