import { defineConfig } from '@playwright/test'
import { findChromium } from './test/e2e/fixtures/findChromium'
import { TEST_TIME_ZONE } from './test/helpers/testDefaults'

const port = process.env.PORT || '4173'
const baseURL = `http://127.0.0.1:${port}`
const viteOptions = '--config dev/vite.config.mts --logLevel warn'

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    screenshot: 'only-on-failure',
    // The full browser starts a window and its toolbar's renderer for each test, even when headless.
    launchOptions: { executablePath: findChromium(['chromium-headless-shell']) },
  },
  webServer: {
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions}`,
    url: baseURL,
    timeout: 240_000,
    env: { PORT: port, REGISTER_URL: '', VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
  },
})
