test('createI18n selects Polish plural forms without Intl.PluralRules, which Hermes lacks', () => {
  delete Intl.PluralRules
  const { pluralResolver } = require('./createI18n').createI18n('pl').services

  expect([1, 2, 5, 22, 0.5].map(count => pluralResolver.getSuffix('pl', count))).toEqual([
    '_one',
    '_few',
    '_many',
    '_few',
    '_other',
  ])
})
