const { defineConfig } = require('@playwright/test');
const { API_URL, APP_URL, findChromium, isServerExternal } = require('./e2e/support/environment');

const webServer = [
  {
    command: 'node dev/main.js --temporary',
    cwd: 'server',
    env: { PORT: new URL(API_URL).port },
    url: `${API_URL}/health`,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
  {
    command: `npx expo export --platform web --clear && npx expo serve --port ${new URL(APP_URL).port}`,
    cwd: 'dev',
    env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: APP_URL,
    timeout: 600_000,
  },
];

module.exports = defineConfig({
  webServer: isServerExternal ? undefined : webServer,
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: {
      width: Number(process.env.SCREEN_WIDTH ?? 390),
      height: Number(process.env.SCREEN_HEIGHT ?? 844),
    },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    ...['light', 'dark'].map((colorScheme) => ({
      name: colorScheme,
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.js',
      use: { colorScheme, deviceScaleFactor: 2 },
    })),
    { name: 'bench', testDir: 'e2e/bench', testMatch: '*.bench.js', workers: 1, timeout: 300_000 },
  ],
});
