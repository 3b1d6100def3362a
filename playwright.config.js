const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const {
  API_URL,
  METRO_PORT,
  PREVIEW_URL,
  SERVER_PORT,
} = require('./e2e/support/environment');

const STARTUP_TIMEOUT_MS = 300_000;

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(directory, name),
      ),
    )
    .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error('No chromium on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

module.exports = defineConfig({
  outputDir: `test-results/${SERVER_PORT}`,
  reporter: 'list',
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    // A page that was reloaded offline needs this to reach the test server again.
    permissions: ['local-network-access'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: '**/screenshots/**',
      testMatch: '*.spec.js',
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.spec.js',
      timeout: 300_000,
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
  webServer: [
    {
      command: 'node e2e/support/startServer.js',
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `npx expo start --port ${METRO_PORT}`,
      env: {
        EXPO_PUBLIC_FOLDER: 'dev/public',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      url: `${PREVIEW_URL}/app.html`,
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
