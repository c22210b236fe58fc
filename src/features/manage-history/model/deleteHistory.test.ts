import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { deleteHistory } from './deleteHistory'

const listAllEntries = ({ listEntries }) => listEntries('2027-01-01', '2027-01-11')

describe('deleteHistory', () => {
  test("removes earlier days and keeps today's answers and the stock", async () => {
    const fixture = await createDoseFixture()
    await fixture.takeDoses('2027-01-05', '2027-01-11')
    await deleteHistory(fixture.services, {})
    expect(await listAllEntries(fixture)).toMatchObject([{ date: '2027-01-11', status: 'taken' }])
    expect(await fixture.getAmount()).toBe(2300)
  })

  test('makes a stale action on a deleted dose change nothing', async () => {
    const { services, takeDoses, getAmount } = await createDoseFixture()
    await takeDoses('2027-01-10')
    await deleteHistory(services, {})
    expect(await takeDoses('2027-01-10')).toEqual([])
    expect(await getAmount()).toBe(2900)
  })

  test("just after midnight, does not make yesterday's last dose due again", async () => {
    const fixture = await createDoseFixture({
      now: '2027-01-12T00:05',
      reminders: [{ times: ['23:55'] }],
    })
    await fixture.takeDoses('2027-01-10', '2027-01-11')
    await deleteHistory(fixture.services, {})
    expect(await listAllEntries(fixture)).toMatchObject([{ date: '2027-01-11', status: 'taken' }])
  })

  test('leaves the doses that do not match the filter', async () => {
    const { services, takeDoses, listEntries } = await createDoseFixture({
      reminders: [{ personName: 'Mum' }, { personName: 'Child' }],
    })
    await takeDoses('2027-01-10')
    await deleteHistory(services, { personName: 'Child' })
    expect(await listEntries('2027-01-09', '2027-01-10')).toMatchObject([
      { personName: 'Mum', status: 'unconfirmed' },
      { personName: 'Mum', status: 'taken' },
    ])
  })
})
