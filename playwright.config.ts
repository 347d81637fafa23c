import 'dotenv/config';

import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

const apiPort = Number(process.env.E2E_API_PORT ?? 8100);
const appPort = Number(process.env.E2E_APP_PORT ?? 8181);
const dataDirectory = path.resolve('.data/e2e');
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/saltbush');
databaseUrl.pathname += '_e2e';

export const API_URL = `http://127.0.0.1:${apiPort}`;
const APP_URL = `http://localhost:${appPort}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      command: 'poetry -C server run python -m dev serve --reset-database',
      url: `${API_URL}/dev/status`,
      env: {
        API_PORT: String(apiPort),
        APP_PORT: String(appPort),
        DEV_HOST: '127.0.0.1',
        DATABASE_URL: databaseUrl.href,
        GEODATA_DIRECTORY: path.join(dataDirectory, 'geodata'),
        MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
        GUIDE_MODEL_URL: `${API_URL}/dev/model/v1`,
      },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
    {
      command: `expo export --platform web --output-dir .data/web dev && sirv dev/.data/web --single --quiet --dev --host localhost --port ${appPort}`,
      url: APP_URL,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: API_URL },
      reuseExistingServer: !process.env.CI,
      timeout: 900_000,
    },
  ],
});
