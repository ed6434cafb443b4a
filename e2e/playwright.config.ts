import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { BACK_OFFICE_API_URL } from './support/admin-urls';
import { findChromium } from './support/chromium';
import { BACK_OFFICE_PORT, BACK_OFFICE_URL, PREVIEW_PORT, PREVIEW_URL } from './support/urls';

/** One process hosts the APIs of all workers. */
const MAX_WORKER_COUNT = 3;

const PHONE = { baseURL: PREVIEW_URL, viewport: { width: 390, height: 844 }, locale: 'en-GB' };
const SMALL_PHONE = { ...PHONE, viewport: { width: 320, height: 640 } };
// Staff enter and read Barcelona time wherever they are, so their browser is in another time zone.
const DESKTOP = {
  baseURL: BACK_OFFICE_URL,
  viewport: { width: 1440, height: 900 },
  locale: 'en-GB',
  timezoneId: 'America/Bogota',
};
const SMALL_DESKTOP = { ...DESKTOP, viewport: { width: 1024, height: 768 } };

export default defineConfig<{ fontScale: number }>({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    timezoneId: 'Europe/Madrid',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'app-flows', testDir: 'app', testIgnore: 'states/*', use: PHONE },
    { name: 'app', testDir: 'app/states', use: PHONE },
    { name: 'app-dark-es', testDir: 'app/states', use: { ...PHONE, colorScheme: 'dark', locale: 'es-ES' } },
    { name: 'app-small-ca', testDir: 'app/states', use: { ...SMALL_PHONE, locale: 'ca-ES', fontScale: 1.3 } },
    { name: 'admin-flows', testDir: 'admin', testIgnore: 'page-states.spec.ts', use: DESKTOP },
    { name: 'admin', testDir: 'admin', testMatch: 'page-states.spec.ts', use: DESKTOP },
    { name: 'admin-small-dark', testDir: 'admin', use: { ...SMALL_DESKTOP, colorScheme: 'dark' } },
  ],
  webServer: [
    {
      command: `npm run start --workspace dev/preview -- --no-dev --port ${PREVIEW_PORT}`,
      cwd: '..',
      port: PREVIEW_PORT,
      reuseExistingServer: true,
    },
    {
      command: 'npm run build && npm start',
      cwd: '../apps/admin',
      env: { PORT: String(BACK_OFFICE_PORT), API_URL: BACK_OFFICE_API_URL },
      port: BACK_OFFICE_PORT,
      timeout: 300_000,
      reuseExistingServer: true,
    },
  ],
});
