const baseConfig = require('../jest/baseConfig')

module.exports = {
  ...baseConfig,
  testMatch: ['<rootDir>/test/reference/**/*.test.ts'],
  testTimeout: 180_000,
}
