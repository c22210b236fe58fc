import { expect } from '../fixtures'
import { LONG_MEDICINE, seedHousehold, type Tour } from './tour'

export const visitDoses: Tour = async ({ app, page, device, inspectScreen }) => {
  await seedHousehold(device)
  await app.selectTab('common.tabs.reminders')
  await expect(page.getByText(app.t('doses.status.due'))).toBeInViewport()
  await inspectScreen('today', 'doses.status.due')
  await app.pressRow(LONG_MEDICINE.name)
  await inspectScreen('dose sheet', 'doses.editor.markSkipped')
  await app.pressButton('doses.editor.takenAtOtherTime')
  await inspectScreen('dose time form', 'doses.editor.date')
  await app.closeOverlay()

  await app.selectTab('reminders.segments.history')
  await inspectScreen('history', 'doses.history.filters.personName.label')
  await app.selectTab('reminders.segments.medicines')
  await inspectScreen('reminder list', 'reminders.segments.medicines')
  await app.pressRow('06:00')
  await inspectScreen('reminder detail', 'doses.month.hint')
  await app.pressButton('common.actions.moreOptions')
  await inspectScreen('reminder menu', 'reminders.actions.delete')
  await app.closeOverlay()
  await app.goBack()

  await app.selectTab('reminders.segments.today')
  await device.setPermission('notifications', false)
  await device.setTimeZone('Europe/London')
  await inspectScreen('notifications denied in another time zone', 'doses.timeZone.title')
  await app.pressButton('doses.timeZone.dismiss')
}

export const visitReminderEditor: Tour = async ({ app, page, device, inspectScreen }) => {
  await seedHousehold(device)
  await app.selectTab('common.tabs.reminders')
  await app.pressButton('reminders.actions.add')
  await app.pressButton('reminders.editor.medicine')
  await inspectScreen('medicine picker', 'common.actions.cancel')
  await page.getByRole('radio', { name: 'Alerzyna' }).click()
  await app.pressButton('reminders.editor.addTime')
  await inspectScreen('time picker', 'common.picker.minute')
  await page.getByRole('radio', { name: `${app.t('common.picker.hour')} 20` }).click()
  await app.pressButton('common.actions.done')
  await app.pressButton('reminders.editor.startDate')
  await page.getByRole('dialog').waitFor()
  await inspectScreen('date picker', 'reminders.editor.startDate')
  await app.closeOverlay()
  await app.pressButton('reminders.editor.days')
  await app.selectOption('reminders.editor.scheduleKinds.weekdays')
  await page.getByRole('checkbox').first().click()
  await inspectScreen('reminder editor', 'reminders.summary.noEnd')
}
