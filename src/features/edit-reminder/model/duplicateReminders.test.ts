import { createCabinet } from '@/entities/cabinet-item'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { buildReminder, buildSchedule } from '../../../../test/helpers/buildReminder'
import { parseZonedTime, reviseAt } from '../../../../test/helpers/scheduling'
import { listDuplicateReminders } from './duplicateReminders'
import { planReminder } from './reminderPlan'

const now = parseZonedTime('2027-01-11 07:00')
const { itemsById } = createCabinet([
  buildCabinetItem({ id: 'apap', activeSubstances: ['Paracetamolum'] }),
  buildCabinetItem({ id: 'secondApap' }),
  buildCabinetItem({
    id: 'gripex',
    name: 'Gripex',
    activeSubstances: ['paracetamol', 'Coffeinum'],
  }),
  buildCabinetItem({ id: 'ibum', name: 'Ibum', activeSubstances: ['Ibuprofenum'] }),
])

const buildStored = fields => buildReminder({ itemId: 'apap', personName: 'Mum', ...fields })

function listDuplicates(
  reminders,
  { itemId = 'apap', ...fields } = {},
  target = { mode: 'create' },
) {
  const schedule = buildSchedule({ personName: 'Mum', startDate: now.date, ...fields })
  const input = { ...schedule, itemId, useCalendar: false }
  const plan = planReminder(reminders, target, input, { now, answeredKeys: new Set() })
  return listDuplicateReminders(plan, { reminders, itemsById }, now)
}

describe('listDuplicateReminders', () => {
  it.each([
    [{ itemId: 'secondApap', personName: 'mum' }, [{ isSameMedicine: true }]],
    [{ itemId: 'gripex' }, [{ isSameMedicine: false }]],
    [{ itemId: 'ibum' }, []],
    [{ personName: 'Dad' }, []],
  ])('compares the medicine and the person of %j', (fields, expected) => {
    expect(listDuplicates([buildStored()], fields)).toMatchObject(expected)
  })

  it('includes a paused reminder', () => {
    const paused = reviseAt(buildStored(), '2027-01-05 12:00', { state: 'paused' })
    expect(listDuplicates([paused])).toHaveLength(1)
  })

  it('leaves out a course that ends before the new one starts', () => {
    const reminders = [
      buildStored({ endDate: '2027-01-10' }),
      buildStored({ endDate: '2027-01-20' }),
    ]
    expect(listDuplicates(reminders, { startDate: '2027-01-20' })).toHaveLength(1)
    expect(listDuplicates(reminders, { startDate: '2027-01-21' })).toEqual([])
  })

  it('reports only the duplicates that an edit introduces', () => {
    const reminders = [buildStored(), buildStored(), buildStored({ personName: 'Dad' })]
    const target = { mode: 'edit', reminderId: reminders[0].id }
    expect(listDuplicates(reminders, { times: ['09:00'] }, target)).toEqual([])
    expect(listDuplicates(reminders, { personName: 'Dad' }, target)).toHaveLength(1)
  })
})
