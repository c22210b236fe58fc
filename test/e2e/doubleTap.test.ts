import { expect, test } from './fixtures'
import { getButton, pressButton } from './steps'

/** Presses `name`, and taps the button `nextName` as soon as `selector` matches. */
async function pressTwice(page, name, selector, nextName) {
  await page.evaluate(
    ([changeSelector, label]) => {
      const observer = new MutationObserver(() => {
        if (!document.querySelector(changeSelector)) return
        observer.disconnect()
        const button = document.querySelector(`[aria-label="${label}"]`)
        const { x, y, width, height } = button.getBoundingClientRect()
        document.elementFromPoint(x + width / 2, y + height / 2).click()
      })
      observer.observe(document.body, { subtree: true, childList: true, attributes: true })
    },
    [selector, nextName],
  )
  await pressButton(page, name)
  await page.locator(selector).waitFor()
}

test.beforeEach(({ device }) =>
  device.seedDatabase({
    items: [
      { id: 'item', name: 'Dolvira', packCount: 0 },
      { name: 'Febrinol', packCount: 0 },
    ],
    reminders: [{ itemId: 'item' }],
  }),
)

test('a double tap does not answer the dialog that it opens', async ({ page, device }) => {
  await page.getByText('Dolvira', { exact: true }).click()
  await pressTwice(page, 'Delete', '[role=dialog]', 'Delete with reminders')
  await device.waitUntilIdle()
  await expect(getButton(page, 'Delete with reminders')).toBeVisible()
})

test('a double tap on "Add reminder" does not save one', async ({ page, device }) => {
  await page.getByText('Febrinol', { exact: true }).click()
  await pressTwice(page, 'Add reminder', '[aria-label=Save]', 'Save')
  await device.waitUntilIdle()
  await expect(page.getByRole('heading', { name: 'New reminder' })).toBeVisible()
})

test('a double tap dismisses one buy line', async ({ page, device }) => {
  await pressButton(page, '2 To buy')
  await page.getByLabel('Dismiss Dolvira 500 mg').waitFor()
  const selector = 'body:not(:has([aria-label="Dismiss Dolvira 500 mg"]))'
  await pressTwice(page, 'Dismiss Dolvira 500 mg', selector, 'Dismiss Febrinol 500 mg')
  await device.waitUntilIdle()
  await expect(page.getByLabel('Dismiss Febrinol 500 mg')).toBeVisible()
})
