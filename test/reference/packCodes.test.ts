import { parsePackCode } from '@/entities/catalog-product'
import { getReferencePath } from './referenceData'

const REFERENCE_DATE = '2027-01-07'

describe('parsePackCode', () => {
  test.each(require(getReferencePath('pack-codes/cases.json')))(
    'gives the expected result for $id',
    ({ input, expected }) => {
      expect(parsePackCode(input, REFERENCE_DATE)).toEqual(expected)
    },
  )

  test.each(require(getReferencePath('pack-codes/ambiguous.json')))(
    'gives an acceptable result for $id',
    ({ input, acceptable }) => {
      expect(acceptable).toContainEqual(parsePackCode(input, REFERENCE_DATE))
    },
  )
})
