import { FIXTURE_GTINS } from '../register'
import { expect, test } from './fixtures'

test('the device keeps its state across a reload', async ({ page, device }) => {
  await device.setLanguage('pl')
  await page.reload()
  await expect(page.getByRole('tab', { name: 'Ustawienia' })).toBeVisible()
})

test('a second tab waits until the first is closed', async ({ page, context }) => {
  const secondPage = await context.newPage()
  await secondPage.goto('/')
  await expect(secondPage.getByRole('alert')).toContainText('open in another tab')

  await page.close()

  await expect(secondPage.getByRole('tab', { name: 'Cabinet' })).toBeVisible()
})

test('the register fixture receives the requests of its page', async ({ page, register }) => {
  const url = '/api/rpl/medicinal-products/search/public/details/100123'
  const body = await page.evaluate(async path => (await fetch(path)).text(), url)
  expect(body).toContain(FIXTURE_GTINS.paracetamol)
  expect(register.requests).toMatchObject([{ url }])
})
