import * as v from 'valibot'
import { createUnscheduledDoseSchema, parseDose } from './unscheduledDoseForm'

test.each([
  ['½', 50, 'tablet'],
  ['0,5 tabletki', 50, 'tablet'],
  ['2 tablets, with food', 200, 'tablet'],
  ['7.5 ml', 750, 'ml'],
  ['500 mg', null, null],
  ['1-2 tablets', null, null],
])('parseDose reads %s as quantity %s and unit %s', (doseText, quantity, unit) => {
  expect(parseDose(doseText, 'tablet')).toEqual({ doseText, quantity, unit })
})

test.each([' ', '0', '999999 tablets', 'a'.repeat(101)])(
  'the unscheduled dose schema refuses the dose text %j',
  doseText => {
    expect(v.is(createUnscheduledDoseSchema('tablet'), { doseText, personName: '' })).toBe(false)
  },
)
