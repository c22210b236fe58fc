export * from './fakeRegister'
export * from './fixtureGtins'
