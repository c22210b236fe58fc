import AxeBuilder from '@axe-core/playwright'
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens'
import { expect } from './fixtures'
import { defineTourTests } from './tour'
import { listScreenDefects } from './tour/pageScripts'

const REGULAR_PHONE = { width: 390, height: 844 }
const SMALL_PHONE = { width: 320, height: 640 }

const CONFIGURATIONS = [
  { languageCode: 'en', colorScheme: 'light', viewport: REGULAR_PHONE, fontScale: 1 },
  { languageCode: 'pl', colorScheme: 'dark', viewport: SMALL_PHONE, fontScale: 1 },
  { languageCode: 'pl', colorScheme: 'light', viewport: SMALL_PHONE, fontScale: 2 },
]

async function listSeriousViolations(page) {
  // Legacy mode analyses in the page itself instead of opening another one for each call.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`))
}

for (const configuration of CONFIGURATIONS) {
  defineTourTests(configuration, async (page, title) => {
    expect.soft(await page.evaluate(listScreenDefects, MIN_TOUCH_SIZE), title).toEqual([])
    expect.soft(await listSeriousViolations(page), title).toEqual([])
  })
}
