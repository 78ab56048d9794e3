import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

const backend = { cwd: '../backend', env: { DJANGO_SETTINGS_MODULE: 'dev.e2e.settings', PUBLIC_URL: API_URL } };

export default defineConfig({
  // Each test empties the database, so tests run one at a time.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Moscow',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots-en', testDir: 'screenshots', timeout: 600_000, use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-ru',
      testDir: 'screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 2, locale: 'ru-RU' },
    },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 600_000 },
  ],
  webServer: [
    {
      ...backend,
      command: `rm -rf var/e2e && .venv/bin/python manage.py prepare_database --recreate && .venv/bin/uvicorn config.asgi:application --port ${API_PORT} --timeout-keep-alive 600 --log-level warning`,
      url: `${API_URL}/api/v1/school`,
      timeout: 180_000,
    },
    { ...backend, command: '.venv/bin/celery --quiet --app config worker --pool solo' },
    {
      command: `expo export dev --platform web && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      env: { EXPO_PUBLIC_API_URL: API_URL },
      url: APP_URL,
      timeout: 600_000,
    },
  ],
});
