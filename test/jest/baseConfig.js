const path = require('node:path')

/** Shared by every Jest project. */
module.exports = {
  rootDir: path.resolve(__dirname, '../..'),
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/jest/sqliteEnvironment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/jest/mockUiLibraries.js'],
  // Each read of a global crosses Node's vm boundary. `Date` is absent: fake timers replace it.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Reflect',
    'RegExp',
    'Set',
    'String',
    'Symbol',
  ],
  transform: {
    // A slice's index.ts exports its components too. With lazy imports, a test that renders nothing
    // does not load their libraries.
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {
        overrides: [
          {
            exclude: ['**/*.test.ts', '**/*.test.tsx'],
            presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: true }]],
          },
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|@shopify/flash-list|@gorhom|@exodus|nitro-core)',
    '<rootDir>/test/jest/sqliteEnvironment.js',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
}
