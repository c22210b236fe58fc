export * from './fakeRegister'
export * from './fixtureGtins'
export * from './fixtureReport'
