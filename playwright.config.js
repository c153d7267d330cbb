const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = 8197;

module.exports = defineConfig({
  testDir: 'test/preview',
  // The first page load bundles the app.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 1200, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    timeout: 120_000,
    env: { BROWSER: 'none', EXPO_NO_TELEMETRY: '1' },
  },
});
