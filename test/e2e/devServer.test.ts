import { createServer } from 'vite'
import { FIXTURE_GTINS } from '../register'
import { test as base, expect } from './fixtures'
import { pressButton } from './steps'

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  baseURL: async ({}, provide, testInfo) => {
    const server = await createServer({
      configFile: 'dev/vite.config.mts',
      cacheDir: testInfo.outputPath('node_modules/.vite'),
      logLevel: 'error',
      server: { port: 0 },
    })
    await server.listen()
    await provide(new URL(server.resolvedUrls.local[0]).origin)
    await server.close()
  },
})

test.describe.configure({ timeout: 240_000 })

test('the dev server boots the app from an empty cache without reloading it', async ({
  page,
  device,
}) => {
  await expect(page.getByText('Your cabinet is empty')).toBeVisible()

  await pressButton(page, 'Scan')
  await device.scanCode(FIXTURE_GTINS.paracetamol)

  await expect(page.getByText('Paracetamol X').first()).toBeVisible()
  const navigationType = await page.evaluate(
    () => performance.getEntriesByType('navigation')[0].type,
  )
  expect(navigationType).toBe('navigate')
})
