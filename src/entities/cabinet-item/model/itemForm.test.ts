import * as v from 'valibot'
import { createI18n, getFormatter } from '@/shared/i18n'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { createItemDetailsSchema, toItemFormValues } from './itemForm'

const DRAFT = { name: 'Apap', form: 'tablet', expiryDate: '2027-05-15' }

function parseForm(values, initialFields = DRAFT, language = 'en') {
  return v.safeParse(createItemDetailsSchema(initialFields, '2027-01-11'), {
    ...toItemFormValues(initialFields, getFormatter(createI18n(language))),
    ...values,
  })
}

test('blank optional fields become null, and the pack count starts at 1', () => {
  expect(parseForm({ name: ' Apap ', batch: '  ', unit: 'ml' }).output).toEqual({
    ...DRAFT,
    strength: null,
    manufacturer: null,
    activeSubstances: [],
    packCount: 1,
    unit: null,
    unitsPerPack: null,
    batch: null,
    dosageNote: null,
  })
})

test.each([
  ['5.27', '2027-05-15'],
  ['06/2027', '2027-06-30'],
  ['EXP: 06/2027', '2027-06-30'],
  ['31.05.2027', '2027-05-31'],
  ['10.06.2027 r.', '2027-06-10'],
  ['2028-02', '2028-02-29'],
  ['01/2022', '2022-01-31'],
  ['12/2037', '2037-12-31'],
])('after a scan of 15 May 2027, the expiry text %s means %s', (text, expectedDate) => {
  expect(parseForm({ expiryDate: text })).toMatchObject({
    success: true,
    output: { expiryDate: expectedDate },
  })
})

test.each([
  ['name', 'nameRequired', '  '],
  ['name', 'nameLength', 'a'.repeat(121)],
  ['expiryDate', 'expiryFormat', ''],
  ['expiryDate', 'expiryFormat', '13/2027'],
  ['expiryDate', 'expiryYear', '12/2021'],
  ['expiryDate', 'expiryYear', '01/2038'],
  ...['', '100', '-1', '1.5', '1e1'].map(text => ['packCount', 'packCount', text]),
  ...['0', '1,000', 'many'].map(text => ['unitsPerPack', 'unitsPerPack', text]),
  ['dosageNote', 'dosageNoteLength', 'a'.repeat(501)],
])('an invalid %s is refused with %s (case %#)', (field, messageKey, text) => {
  expect(v.flatten(parseForm({ [field]: text }).issues).nested).toEqual({
    [field]: [`cabinet.validation.${messageKey}`],
  })
})

test('an expiry outside the year range is accepted from a stored item, but not from a scan', () => {
  const fields = { ...DRAFT, expiryDate: '2020-01-31' }
  expect(parseForm({}, { ...fields, id: 'item' }).success).toBe(true)
  expect(parseForm({}, fields).success).toBe(false)
})

test('a form that is left blank is stored as other', () => {
  expect(parseForm({ form: '' })).toMatchObject({ success: true, output: { form: 'other' } })
})

test('the unit follows the form until one is chosen', () => {
  const values = { form: 'drops', unitsPerPack: '2,5' }
  expect(parseForm(values).output).toMatchObject({ unit: 'ml', unitsPerPack: 250 })
  expect(parseForm({ ...values, unit: 'dose' }).output.unit).toBe('dose')
})

test.each([
  ['paracetamol,kofeina, ', ['paracetamol', 'kofeina']],
  ['paracetamol + kofeina i kodeina', ['paracetamol', 'kofeina', 'kodeina']],
  ['Alcohol 2,4-dichlorobenzylicus', ['Alcohol 2,4-dichlorobenzylicus']],
])('the substance text "%s" is split into names', (text, expectedNames) => {
  expect(parseForm({ activeSubstances: text }).output.activeSubstances).toEqual(expectedNames)
})

test.each(['en', 'pl'])('an unchanged form returns the stored fields in %s', language => {
  const item = buildCabinetItem({ expiryDate: '2027-05-15', unit: 'ml', unitsPerPack: 1_000_050 })
  expect(item).toMatchObject(parseForm({}, item, language).output)
})
