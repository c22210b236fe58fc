const baseConfig = require('./test/jest/baseConfig')

module.exports = {
  // With a cold cache, the first test that renders also waits for Babel to transform React Native.
  testTimeout: 180_000,
  maxWorkers: '100%',
  // Node retains the modules of each test file, so a worker grows until it is restarted.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...baseConfig,
      displayName: 'app',
      testMatch: ['**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(contract|e2e|reference)/'],
    },
    ...['android', 'ios'].map(platform => ({
      ...baseConfig,
      displayName: platform,
      haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
      // The entry point that Metro uses. The CommonJS build loads every module of React Native.
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      setupFilesAfterEnv: ['<rootDir>/test/contract/setup.ts'],
      testMatch: ['<rootDir>/test/contract/*.test.{ts,tsx}'],
    })),
  ],
}
