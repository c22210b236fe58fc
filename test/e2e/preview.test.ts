import bwipjs from 'bwip-js/node'
import { range } from 'es-toolkit'
import { addDays } from '@/shared/lib/date'
import { FIXTURE_GTINS } from '../register'
import { expect, test } from './fixtures'
import { chooseFile, getButton, pressButton, selectTab } from './steps'

test('the database and the device keep their state across a reload', async ({ page, device }) => {
  await device.seedDatabase({ items: [{ name: 'Dolvira', expiryDate: '2031-05-31' }] })
  await device.setNow('2031-06-01T00:00')

  await page.reload()

  await expect(getButton(page, /^Dolvira/)).toContainText('Expired')
})

test('a second tab waits until the first is closed', async ({ page, context, device }) => {
  const secondPage = await context.newPage()
  await secondPage.goto('/')
  await expect(secondPage.getByRole('alert')).toContainText('open in another tab')

  await device.seedDatabase({ items: [{ name: 'Dolvira' }] })
  await page.close()

  await expect(getButton(secondPage, /^Dolvira/)).toBeVisible()
})

test('loading the sample household twice adds each medicine once', async ({ page, device }) => {
  await device.loadSampleHousehold()
  await device.loadSampleHousehold()
  await expect(getButton(page, /^Alerzyna/)).toHaveCount(1)
})

test('an inactive tab is hidden', async ({ page }) => {
  await expect(page.getByText('Your cabinet is empty')).toBeVisible()
  await selectTab(page, 'Catalog')
  await expect(page.getByText('Your cabinet is empty')).toBeHidden()
})

test('a covered list stays virtualized and keeps its scroll offset', async ({ page, device }) => {
  const items = range(1000, 2000).map(index => ({
    name: `Item ${index}`,
    expiryDate: addDays('2027-01-01', index),
  }))
  await device.seedDatabase({ items })
  const row = getButton(page, /^Item 1016/)
  await getButton(page, /^Item 1000/).hover()
  await page.mouse.wheel(0, 1400)
  await expect(row).toBeInViewport()

  await row.click()
  await expect(getButton(page, 'Add reminder')).toBeVisible()
  const backButton = getButton(page, 'Back')
  await backButton.hover()
  const mountedRowCount = await page
    .getByRole('main')
    .getByText(/^Item \d+$/)
    .count()
  await backButton.click()

  expect(mountedRowCount).toBeGreaterThan(5)
  expect(mountedRowCount).toBeLessThan(50)
  await expect(row).toBeInViewport()
})

test('the panel opens on a narrow window and scans an image file', async ({ page }) => {
  const buffer = await bwipjs.toBuffer({
    bcid: 'ean13',
    text: FIXTURE_GTINS.metformin,
    backgroundcolor: 'ffffff',
    padding: 20,
  })
  const panelToggle = getButton(page, 'Device panel')

  await panelToggle.click()
  await chooseFile(page, 'Image file…', { name: 'pack.png', mimeType: 'image/png', buffer })
  await expect(page.getByText('The pack is ready')).toBeVisible()
  await panelToggle.click()
  await pressButton(page, 'Scan')

  await expect(page.getByText('Glikoren 500')).toBeVisible()
})
