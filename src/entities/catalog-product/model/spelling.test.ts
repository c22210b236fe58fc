import { foldSpelling, getSearchStem } from './spelling'

describe('getSearchStem', () => {
  test.each([
    ['metformina', 'Metformini hydrochloridum'],
    ['metformin', 'Metformini hydrochloridum'],
    ['ksylometazolina', 'Xylometazolini hydrochloridum'],
    ['amoksycylina', 'Amoxicillinum'],
    ['kwas', 'Acidum acetylsalicylicum'],
    ['acetylosalicylowy', 'Acidum acetylsalicylicum'],
    ['foliowy', 'Acidum folicum'],
    ['cetirizine', 'Cetirizini dihydrochloridum'],
    ['lewotyroksyna', 'Levothyroxinum natricum'],
    ['ibupro', 'Ibuprofenum'],
  ])('finds "%s" in "%s"', (word, substance) => {
    expect(foldSpelling(substance)).toContain(getSearchStem(word))
  })

  test.each([
    ['para', 'Heparinum'],
    ['zzzz', 'Sertralinum'],
  ])('does not shorten "%s" to a text that "%s" contains', (word, substance) => {
    expect(foldSpelling(substance)).not.toContain(getSearchStem(word))
  })
})
