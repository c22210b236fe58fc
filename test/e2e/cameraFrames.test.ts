import { mkdirSync } from 'node:fs'
import path from 'node:path'
import { FIXTURE_GTINS } from '../register'
import { expect, test } from './fixtures'
import { findChromium } from './fixtures/findChromium'
import { writeCodeVideo } from './fixtures/writeCodeVideo'
import { getButton, getTextField, pressButton } from './steps'

const VIDEO_PATH = path.resolve('build/packCode.y4m')

test.use({
  viewport: { width: 1280, height: 900 },
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
})

test.beforeAll(() => {
  mkdirSync(path.dirname(VIDEO_PATH), { recursive: true })
  // With the batch before the expiry, both are right only if the group separator survives.
  writeCodeVideo(VIDEO_PATH, `(01)0${FIXTURE_GTINS.paracetamol}(10)AB12(17)270500(21)SN99`)
})

test('a DataMatrix in the camera frames prefills the item, and its photo survives a reload', async ({
  page,
}) => {
  const app = page.getByRole('main')
  await page.getByLabel('Use the webcam').check()

  await pressButton(app, 'Scan')
  await pressButton(app, 'Take photo')
  await page.waitForFunction(() => document.querySelector('video')?.videoWidth)
  await pressButton(app, 'Capture')
  await pressButton(app, 'Next')

  await expect(getTextField(app, 'Expiry date')).toHaveValue('05/2027')
  await expect(getTextField(app, 'Batch')).toHaveValue('AB12')
  await pressButton(app, 'Save')
  await expect(page.getByText('Added to your cabinet')).toBeVisible()

  await page.reload()
  const photo = getButton(app, /^Paracetamol X/).locator('img')
  await expect(photo).toHaveJSProperty('naturalWidth', 800)
})
