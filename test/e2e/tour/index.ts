import type { Page } from '@playwright/test'
import type { Language } from '@/shared/i18n/createI18n'
import { test } from '../fixtures'
import { createAppDriver } from './appDriver'
import { visitCabinet, visitFirstLaunch, visitStockCheck } from './cabinetTours'
import { visitCatalog } from './catalogTour'
import { waitForStableLayout } from './pageScripts'
import { visitDoses, visitReminderEditor } from './reminderTours'
import { visitSettings } from './settingsTour'
import { TOUR_START_TIME } from './tour'

const TOURS = {
  'first launch': visitFirstLaunch,
  cabinet: visitCabinet,
  'stock check': visitStockCheck,
  catalog: visitCatalog,
  doses: visitDoses,
  'reminder editor': visitReminderEditor,
  settings: visitSettings,
}

interface TourConfiguration {
  languageCode: Language
  colorScheme: 'light' | 'dark'
  viewport: { width: number; height: number }
  fontScale: number
}

/** Defines tests that together call `checkScreen` on every screen and its main states. */
export function defineTourTests(
  { languageCode, colorScheme, viewport, fontScale }: TourConfiguration,
  checkScreen: (page: Page, title: string) => Promise<void>,
): void {
  test.describe(`${languageCode}, ${colorScheme}, ${viewport.width} px, ${fontScale * 100}% text`, () => {
    test.use({
      colorScheme,
      viewport,
      now: TOUR_START_TIME,
      deviceOptions: { languageCode, fontScale },
      contextOptions: { reducedMotion: 'reduce' },
    })

    for (const [tourTitle, visitScreens] of Object.entries(TOURS)) {
      test(tourTitle, async ({ page, device, register }) => {
        const app = createAppDriver(page, languageCode)
        await visitScreens({
          app,
          page,
          device,
          register,
          async inspectScreen(title, expectedKey) {
            await page.getByText(app.t(expectedKey)).first().waitFor()
            await device.waitUntilIdle()
            await page.evaluate(waitForStableLayout)
            await checkScreen(page, title)
          },
        })
      })
    }
  })
}
