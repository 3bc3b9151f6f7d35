import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const port = process.env.PREVIEW_PORT ?? '8089';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--font-render-hinting=none', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 600_000, workers: 1 },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npx metro serve --config dev/metro.config.js --host localhost --port ${port}`,
    url: `${baseURL}/dev/main.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
