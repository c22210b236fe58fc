import { listAutolinkingErrors, listBundleErrors } from './releaseChecks'

const BARCODE_PACKAGE = 'react-native-vision-camera-barcode-scanner'
const code = 'clamp.__workletHash = 1234567890123;'

test.each(['dev/fakes/fakeClock.ts', 'test/helpers/index.ts', 'src/shared/lib/date.test.ts'])(
  'listBundleErrors reports the development source %s',
  sourcePath => {
    const sourcePaths = ['index.js', 'node_modules/library/dev/index.js', sourcePath]
    expect(listBundleErrors('android', { code, sourcePaths })).toEqual([
      `The bundle contains ${sourcePath}`,
    ])
  },
)

test('listBundleErrors reports a bundle without compiled worklets', () => {
  const bundle = { code: 'copy.__workletHash = value.__workletHash;', sourcePaths: [] }
  expect(listBundleErrors('ios', bundle)).toEqual(['react-native-worklets/plugin did not run'])
})

test('listBundleErrors allows the barcode package on Android only', () => {
  const bundle = { code, sourcePaths: [`node_modules/${BARCODE_PACKAGE}/src/index.ts`] }
  expect(listBundleErrors('android', bundle)).toEqual([])
  expect(listBundleErrors('ios', bundle)).toEqual([`The bundle contains ${BARCODE_PACKAGE}`])
})

test('listAutolinkingErrors reports an unlinked package and the barcode package on iOS', () => {
  const linkedPackages = { [BARCODE_PACKAGE]: { platforms: { android: {}, ios: {} } } }
  expect(
    listAutolinkingErrors('ios', ['react-native-pdf', BARCODE_PACKAGE], linkedPackages),
  ).toEqual(['react-native-pdf must be linked', `${BARCODE_PACKAGE} must not be linked`])
})
