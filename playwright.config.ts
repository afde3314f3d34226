import { defineConfig } from '@playwright/test';
import { APP_URL } from './dev/addresses';
import { getChromiumLaunchOptions } from './dev/launcher/prerequisites';

export default defineConfig({
  // Every test drives in the one dev town, where parallel drivers would get each other's offers.
  workers: 1,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 360, height: 740 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    { name: 'screens', testDir: 'test/screens', timeout: 600_000 },
  ],
});
