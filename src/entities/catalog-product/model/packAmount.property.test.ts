import fc from 'fast-check'
import {
  createRepetitiveTextArbitrary,
  createTokenTextArbitrary,
} from '../../../../test/helpers/textArbitraries'
import { FORM_GROUPS } from './formGroup'
import { parsePackAmount } from './packAmount'

const MAX_DESCRIPTION_LENGTH = 1000
const TOKENS = [' tabl.', ' ml', ' butelka', ' dawek', '1 zestaw ', '9'.repeat(99), ...' ,¦+()']

test.each([
  ['Tabletki powlekane', 'blistry', 'tabl.', 'tablet'],
  ['Kapsułki twarde', 'butelki', 'kaps.', 'capsule'],
  ['Syrop', 'butelki', 'ml', 'ml'],
  ['Maść', 'tuby', 'g', 'g'],
])('parsePackAmount multiplies containers and contents of %s', (form, container, word, unit) => {
  const count = fc.integer({ min: 1, max: 500 })
  fc.assert(
    fc.property(
      count,
      count,
      fc.constantFrom(' ', '  ', '\u00a0'),
      (containerCount, size, space) => {
        const description = [containerCount, container, size, word].join(space)
        expect(parsePackAmount(description, form)).toEqual({
          unitsPerPack: containerCount * size * 100,
          unit,
        })
      },
    ),
    { seed: 1 },
  )
})

test.each([
  ['any description', createTokenTextArbitrary(TOKENS), 2000],
  ['a repetitive one', createRepetitiveTextArbitrary(TOKENS, MAX_DESCRIPTION_LENGTH), 300],
])('parsePackAmount returns null or a positive integer for %s', (_kind, arbitrary, numRuns) => {
  fc.assert(
    fc.property(arbitrary, fc.constantFrom(...FORM_GROUPS), (description, form) => {
      const unitsPerPack = parsePackAmount(description, form)?.unitsPerPack ?? 1
      expect(Number.isSafeInteger(unitsPerPack) && unitsPerPack > 0).toBe(true)
    }),
    { seed: 1, numRuns },
  )
})

test('parsePackAmount reads a description at the length limit and refuses a longer one', () => {
  const description = '30 tabl.'.padEnd(MAX_DESCRIPTION_LENGTH)

  expect(parsePackAmount(description, 'Tabletki').unitsPerPack).toBe(3000)
  expect(parsePackAmount(`${description} `, 'Tabletki')).toBeNull()
})
