import { settingsStore } from '@/entities/settings'
import { seedDatabase } from '../../../../dev/seedDatabase'
import { createTestApp } from '../../../../test/helpers'
import { deleteExpiryRule, saveExpiryRule, setNotifyTime } from './expiryRuleActions'

let app

const listRules = () => app.getState(settingsStore).expiryRules
const listFireTimes = async () =>
  (await app.device.notifier.listPendingNotifications()).map(({ fireAt }) => fireAt).sort()

beforeEach(async () => {
  app = await createTestApp()
  await seedDatabase(app.services, { items: [{ expiryDate: '2027-02-28' }] })
})

test('changed rules and a changed time reschedule the expiry notices', async () => {
  await Promise.all([
    saveExpiryRule(app.services, { daysBefore: 0, enabled: true }),
    saveExpiryRule(app.services, { daysBefore: 30, enabled: false }),
    setNotifyTime(app.services, '18:30'),
  ])
  await app.waitUntilIdle()

  expect(await listFireTimes()).toEqual(['2027-02-21T17:30:00.000Z', '2027-02-28T17:30:00.000Z'])
})

test('adding the value of a disabled rule enables that rule', async () => {
  const defaultRules = listRules()
  await saveExpiryRule(app.services, { daysBefore: 30, enabled: false })

  await saveExpiryRule(app.services, { daysBefore: 30, enabled: true })

  expect(listRules()).toEqual(defaultRules)
})

test('the default rules do not return after every rule is deleted', async () => {
  for (const { id } of listRules()) await deleteExpiryRule(app.services, id)
  await app.restart()

  expect(listRules()).toEqual([])
  expect(await listFireTimes()).toEqual([])
})
