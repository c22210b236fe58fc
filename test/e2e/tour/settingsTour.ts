import { chooseFile, downloadFile } from '../steps'
import { seedHousehold, type Tour } from './tour'

export const visitSettings: Tour = async ({ app, page, device, inspectScreen }) => {
  await seedHousehold(device)
  await app.selectTab('common.tabs.settings')
  await inspectScreen('settings', 'catalog.download.start')
  await app.pressButton('catalog.refresh.title')
  await inspectScreen('refresh result', 'catalog.refresh.finished')
  await app.closeOverlay()

  for (const [title, rowKey, expectedKey] of [
    ['expiry rules', 'settings.expiry.title', 'settings.expiry.rulesHeader'],
    ['alerts', 'sync.alerts.title', 'sync.alerts.troubleshooting'],
    ['privacy', 'settings.privacy.title', 'settings.privacy.message'],
    ['delete all data', 'settings.deleteData.title', 'settings.deleteData.warning'],
  ] as const) {
    await app.pressButton(rowKey)
    await inspectScreen(title, expectedKey)
    await app.goBack()
  }

  await app.pressButton('sync.calendar.title')
  await inspectScreen('calendar', 'sync.calendar.choose')
  await device.setPermission('calendar', false)
  await inspectScreen('calendar denied', 'sync.calendar.access.title')
  await app.goBack()

  await app.pressButton('settings.backup.title')
  await inspectScreen('backup', 'settings.backup.export.title')
  const backupPath = await downloadFile(page, app.t('settings.backup.export.action'))
  await chooseFile(page, app.t('settings.backup.restore.action'), backupPath)
  await inspectScreen('restore dialog', 'settings.backup.restore.confirmTitle')
}
