import type { PlatformName } from '@/shared/ports'

const BARCODE_PACKAGE = 'react-native-vision-camera-barcode-scanner'
const DEVELOPMENT_SOURCE_PATTERN = /^(bench|dev|scripts|test)\/|^src\/.*\.test\.tsx?$/

/** The Babel plugin assigns a numeric hash to each worklet. Bundling succeeds without it. */
const WORKLET_HASH_PATTERN = /\.__workletHash = \d{6}/

export interface Bundle {
  code: string
  /** Relative to the project, with forward slashes. */
  sourcePaths: string[]
}

/** The `dependencies` field of the output of `react-native config`. */
type LinkedPackages = Record<string, { platforms: Record<PlatformName, object | null> }>

export function listBundleErrors(platform: PlatformName, { code, sourcePaths }: Bundle): string[] {
  const errors = sourcePaths
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `The bundle contains ${sourcePath}`)
  if (!WORKLET_HASH_PATTERN.test(code)) errors.push('react-native-worklets/plugin did not run')
  if (platform === 'ios' && sourcePaths.some(sourcePath => sourcePath.includes(BARCODE_PACKAGE))) {
    errors.push(`The bundle contains ${BARCODE_PACKAGE}`)
  }
  return errors
}

export function listAutolinkingErrors(
  platform: PlatformName,
  nativePackageNames: string[],
  linkedPackages: LinkedPackages,
): string[] {
  return nativePackageNames.flatMap(name => {
    const isLinked = Boolean(linkedPackages[name]?.platforms[platform])
    const isLinkExpected = platform === 'android' || name !== BARCODE_PACKAGE
    return isLinked === isLinkExpected ? [] : `${name} must ${isLinked ? 'not ' : ''}be linked`
  })
}
