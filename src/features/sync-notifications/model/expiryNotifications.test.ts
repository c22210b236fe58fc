import { range } from 'es-toolkit'
import { DEFAULT_SETTINGS, updateSettings } from '@/entities/settings'
import { addDays } from '@/shared/lib/date'
import { createSyncFixture } from '../../../../test/helpers/syncFixture'

/** Only item `a` has packs. */
async function createFixture(changes) {
  const fixture = await createSyncFixture()
  await fixture.editItem('a', changes)
  await fixture.editItem('b', { packCount: 0 })
  return fixture
}

test.each([
  [{ expiryDate: '2027-01-31' }, ['01-24 09:00']],
  [{ expiryDate: '2027-04-30' }, ['03-31 09:00', '04-23 09:00']],
  [{ expiryDate: '2027-01-17' }, []],
  [{ expiryDate: '2027-04-30', packCount: 0 }, []],
  [{ expiryDate: '2027-01-31', openedDate: '2027-01-01', daysAfterOpening: 28 }, ['01-22 09:00']],
  [{ expiryDate: '2027-01-31', openedDate: '2027-01-10', daysAfterOpening: 28 }, ['01-24 09:00']],
  [{ expiryDate: '2027-01-31', daysAfterOpening: 1 }, ['01-24 09:00']],
])('an item with %j has notices at %j', async (changes, expectedTimes) => {
  const { listPendingTimes, notifier } = await createFixture(changes)
  expect(await listPendingTimes('expiry')).toEqual(expectedTimes)
  expect(notifier.alerts).toEqual([])
})

test('notices that are due together share one notification with bounded text', async () => {
  const { addItems, listPending } = await createFixture({ expiryDate: '2027-01-31' })
  await addItems(...range(200).map(index => ({ name: `Item ${index}`, expiryDate: '2027-02-23' })))

  const [{ title, body }] = await listPending('expiry')
  const lines = body.split('\n')
  expect(title).toBe('201 medicines expire soon')
  expect([lines.length, lines[0], lines[5]]).toEqual([
    6,
    'Alfa 5 mg: use by 31 Jan 2027',
    'and 196 more',
  ])
})

test('notices follow the rules and the time, and a delivered one is not repeated', async () => {
  const fixture = await createFixture({ expiryDate: '2027-02-10' })
  const changeSettings = changes =>
    fixture.runAction(fixture.app.runTransaction(updateSettings, changes))
  await fixture.app.advanceTo('2027-01-11T10:00')

  await changeSettings({ notifyTime: '18:30' })
  expect(fixture.listAlertTimes('expiry')).toEqual(['01-11 09:00'])
  expect(await fixture.listPendingTimes('expiry')).toEqual(['02-03 18:30'])

  await changeSettings({
    expiryRules: DEFAULT_SETTINGS.expiryRules.map(rule => ({ ...rule, enabled: false })),
  })
  expect(await fixture.listPendingTimes('expiry')).toEqual([])
})

test('a displayed notice stays for days, until its item is used up', async () => {
  const { app, editItem, listDisplayed } = await createFixture({ expiryDate: '2027-02-10' })
  await app.advanceTo('2027-01-16T10:00')
  await app.restart()
  expect(await listDisplayed()).toMatchObject([{ data: { itemId: 'a' } }])

  await editItem('a', { packCount: 0 })
  expect(await listDisplayed()).toEqual([])
})

test('more notice times than fit are scheduled soonest first', async () => {
  const { addItems, listPending } = await createFixture({ packCount: 0 })
  await addItems(...range(300).map(index => ({ expiryDate: addDays('2027-01-18', index) })))

  expect((await listPending('expiry')).map(({ fireAt }) => fireAt.slice(0, 10))).toEqual(
    range(62).map(index => addDays('2027-01-11', index)),
  )
  expect(await listPending('status')).toHaveLength(2)
})
