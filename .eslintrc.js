const { readdirSync, existsSync } = require('node:fs')
const path = require('node:path')

/** A layer imports only from the layers before it. */
const LAYERS = ['shared', 'entities', 'features', 'screens', 'app']

/** An entity imports only the entities before it. */
const ENTITIES = [
  'settings',
  'catalog-product',
  'cabinet-item',
  'dose-reminder',
  'dose-record',
  'purchase-entry',
]

const DEVICE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-calendar-events',
  'react-native-fs',
  'react-native-image-*',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-share',
  'react-native-vision-camera*',
]

const HERMES_MESSAGE = 'Hermes does not implement it.'
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'DOMException',
  'Iterator',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
]
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'throwIfAborted' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
]

function createOrderedZones(parentDirectory, names) {
  return names.slice(0, -1).map((name, index) => ({
    target: `${parentDirectory}/${name}`,
    from: names.slice(index + 1).map(laterName => `${parentDirectory}/${laterName}`),
  }))
}

function createIsolatedZones(parentDirectory) {
  const absolutePath = path.join(__dirname, parentDirectory)
  return (existsSync(absolutePath) ? readdirSync(absolutePath) : []).map(name => ({
    target: `${parentDirectory}/${name}`,
    from: parentDirectory,
    except: [name],
  }))
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native', 'plugin:@typescript-eslint/recommended'],
  plugins: ['import'],
  env: { es2022: true, node: true },
  ignorePatterns: ['android', 'ios', 'build', 'coverage', 'playwright-report', 'test-results'],
  settings: { 'import/resolver': { typescript: { project: __dirname } } },
  rules: {
    curly: 'off',
    'max-lines': ['error', { max: 300, skipBlankLines: true }],
    '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    '@typescript-eslint/no-empty-object-type': [
      'error',
      { allowInterfaces: 'with-single-extends' },
    ],
    '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    '@typescript-eslint/no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    {
      files: ['*.js', '*.test.*', 'test/**'],
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
      files: ['*.test.*', 'test/**'],
      env: { jest: true },
      rules: { 'max-lines': ['error', { max: 450, skipBlankLines: true }] },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...createOrderedZones('src', LAYERS),
              ...createOrderedZones('src/entities', ENTITIES),
              ...createIsolatedZones('src/features'),
              ...createIsolatedZones('src/screens'),
              { target: LAYERS.map(layer => `src/${layer}`), from: 'src/native' },
              { target: 'src/native', from: 'src', except: ['native', 'shared'] },
              { target: 'src', from: ['dev', 'test', 'bench', 'scripts'] },
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
          {
            name: 'URL',
            message: "React Native's URL validates nothing and can misread the host.",
          },
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*', 'src/native/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'react-native',
                importNames: ['Alert', 'AppState', 'Linking', 'Share'],
                message: 'Use a port or a shared component.',
              },
            ],
            patterns: [
              { group: DEVICE_LIBRARIES, message: 'Only src/native imports device libraries.' },
              {
                group: ['@/entities/*/*', '@/features/*/*', '@/screens/*/*'],
                message: 'Import a slice through its index.ts.',
              },
            ],
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'Read the time from the Clock port.',
          },
        ],
      },
    },
  ],
}
