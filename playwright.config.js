const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./test/e2e/support/chromium');

// Workers inherit the variable, so concurrent runs never share a directory.
process.env.E2E_RUN_ID ??= String(process.pid);

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './test/e2e/support/global_setup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'phone', use: {viewport: {width: 390, height: 844}, hasTouch: true}},
    {
      name: 'tablet',
      // The fakes do not depend on the window size.
      testIgnore: 'preview_platform.spec.js',
      use: {viewport: {width: 1180, height: 820}},
    },
  ],
});
