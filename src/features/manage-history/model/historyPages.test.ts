import { listDoseEntries, loadDoseSources } from '@/entities/dose-record'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { deleteHistory } from './deleteHistory'
import { findPreviousPageDate, loadHistoryPage } from './historyPages'

/** Returns the number of doses on each page. */
async function listPageSizes({ database, clock }, reminders, filter = {}) {
  const sources = await loadDoseSources(database, reminders)
  const now = getCurrentTime(clock)
  const sizes = []
  for (let date = now.date; date;) {
    const page = await loadHistoryPage(database, filter, date)
    sizes.push(listDoseEntries(sources, page, now).length)
    date = findPreviousPageDate(sources, page)
  }
  return sizes
}

const OLD_COURSE = { personName: 'Child', startDate: '2020-03-01', endDate: '2020-03-07' }

describe('history paging', () => {
  test('lists each dose once and skips the years without any', async () => {
    const { services, reminders } = await createDoseFixture({
      reminders: [{ startDate: '2026-12-20' }, OLD_COURSE],
    })
    expect(await listPageSizes(services, reminders)).toEqual([14, 9, 7])
    expect(await listPageSizes(services, reminders, { personName: 'Child' })).toEqual([0, 7])
  })

  test('reaches the records of a deleted reminder', async () => {
    const { services, takeDoses } = await createDoseFixture({ reminders: [OLD_COURSE] })
    await takeDoses('2020-03-01', '2020-03-03')
    expect(await listPageSizes(services, [])).toEqual([0, 3])
  })

  test('stops where the history was deleted', async () => {
    const { services, reminders } = await createDoseFixture({
      reminders: [{ startDate: '2017-01-01' }],
    })
    await deleteHistory(services, {})
    expect(await listPageSizes(services, reminders)).toEqual([1])
  })
})
