const baseConfig = require('./test/jest/baseConfig')

module.exports = {
  testTimeout: 60_000,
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
      setupFilesAfterEnv: ['<rootDir>/test/contract/setup.ts'],
      testMatch: ['<rootDir>/test/contract/*.test.{ts,tsx}'],
    })),
  ],
}
