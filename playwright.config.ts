import path from 'node:path'

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test'
import which from 'which'

import { PHONES } from './e2e/support/phones'
import { API_PORT, API_URL, DATA_DIRECTORY, INSTANCE_NAME, WEB_PORT, WEB_URL } from './e2e/support/stack'

// The test processes, the browser and the server must agree on today's date.
process.env.TZ = 'UTC'

const webDirectory = path.join(DATA_DIRECTORY, 'web')
const serverEnvironment = { DJANGO_SETTINGS_MODULE: 'dev.server.e2e_settings', ROLLBELL_INSTANCE: INSTANCE_NAME }

const webServers: PlaywrightTestConfig['webServer'] = [
  {
    name: 'API',
    command: [
      'dev/run-in-server.sh python manage.py prepare_database --recreate',
      // With keep-alive, a request fails when it reuses a connection just as gunicorn closes it as idle.
      `dev/run-in-server.sh gunicorn config.wsgi --bind 127.0.0.1:${API_PORT} --threads 8 --keep-alive 0`,
    ].join(' && '),
    env: serverEnvironment,
    url: `${API_URL}/health/ready`,
    timeout: 120_000,
  },
  {
    name: 'Worker',
    command:
      'dev/run-in-server.sh celery --app config worker --queues celery,scans --concurrency 3 --loglevel info 2>&1',
    env: serverEnvironment,
    wait: { stdout: /celery@.* ready/ },
    timeout: 120_000,
  },
  {
    name: 'App',
    command: [
      `npx expo export --platform web --output-dir "${webDirectory}"`,
      `npx expo serve "${webDirectory}" --port ${WEB_PORT}`,
    ].join(' && '),
    cwd: 'dev',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: WEB_URL,
    timeout: 600_000,
  },
]

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  webServer: process.env.E2E_REUSE_SERVERS ? undefined : webServers,
  use: {
    baseURL: WEB_URL,
    viewport: PHONES.regular.viewport,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
})
