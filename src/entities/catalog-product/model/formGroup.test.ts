import { createI18n } from '@/shared/i18n'
import { getFormGroup, getFormLabel } from './formGroup'

test.each([
  ['Tabletki do sporządzania zawiesiny doustnej', 'tablet'],
  ['Kapsułki dojelitowe, twarde', 'capsule'],
  ['Syrop', 'liquid'],
  ['Krople doustne, roztwór', 'drops'],
  ['Aerozol do nosa, roztwór', 'spray'],
  ['Proszek do inhalacji w kapsułkach twardych', 'inhaler'],
  ['Tabletka i rozpuszczalnik do sporządzania kropli do oczu', 'drops'],
  ['Żel', 'topical'],
  ['Żel dojelitowy', 'other'],
  ['Roztwór na skórę', 'topical'],
  ['Proszek do sporządzania roztworu do wstrzykiwań', 'injection'],
  ['Zioła do zaparzania', 'powder'],
  ['Globulki', 'suppository'],
  ['System transdermalny', 'patch'],
  ['Gaz do inhalacji', 'other'],
  ['drops', 'drops'],
  ['', 'other'],
])('getFormGroup assigns "%s" to %s', (form, group) => {
  expect(getFormGroup(form)).toBe(group)
})

test('getFormLabel translates a group and keeps the text of the register', () => {
  const { t } = createI18n('pl')
  expect(getFormLabel('patch', t)).toBe('Plastry')
  expect(getFormLabel('Maść do oczu', t)).toBe('Maść do oczu')
})
