const { defineConfig } = require('@playwright/test');

const { API_URL, PANEL_URL, PREVIEW_URL } = require('./e2e/support/urls');
const { findChromium } = require('./scripts/findChromium');

const devServerFlags = [
  '-temporary',
  `-listen ${new URL(API_URL).host}`,
  `-panel-port ${new URL(PANEL_URL).port}`,
  `-preview-origin ${PREVIEW_URL}`,
];

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `go -C server run ./cmd/devserver ${devServerFlags.join(' ')}`,
      cwd: __dirname,
      url: PANEL_URL,
      timeout: 600_000,
      // The server drops its temporary database on this signal.
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
    {
      command: `npx expo serve dev/preview/dist --port ${new URL(PREVIEW_URL).port}`,
      cwd: __dirname,
      url: PREVIEW_URL,
    },
  ],
});
