import { listSubstanceNames } from './substanceNames'

describe('listSubstanceNames', () => {
  test('prefers the common name to the substance list', () => {
    expect(listSubstanceNames('Sertralinum', 'Ibuprofenum 200 mg')).toEqual(['Sertralinum'])
  })

  test('reads the substance list without amounts when the common name is a placeholder', () => {
    const substanceList = 'Rutosidum 25 mg + Cysteinum (+ Cystinum) 0.5 g + Retinolum 1 000 j.m.'
    expect(listSubstanceNames('Preparat złożony', substanceList)).toEqual([
      'Rutosidum',
      'Cysteinum (+ Cystinum)',
      'Retinolum',
    ])
  })

  test('removes an amount that follows a slash', () => {
    expect(
      listSubstanceNames('Produkt złożony', 'Paracetamolum/500 mg + Coffeinum/0.5 mg/ml'),
    ).toEqual(['Paracetamolum', 'Coffeinum'])
  })

  test('does not take a compound ointment for its first herb', () => {
    expect(
      listSubstanceNames(
        'Tormentillae unguentum compositum',
        'Tormentillae extractum + Zinci oxidum',
      ),
    ).toEqual(['Tormentillae extractum', 'Zinci oxidum'])
  })

  test('lists the herbs of a compound extract', () => {
    expect(listSubstanceNames('Extractum (1:5) ex: Thymi herba, Tiliae flos', '')).toEqual([
      'Thymi herba',
      'Tiliae flos',
    ])
  })
})
