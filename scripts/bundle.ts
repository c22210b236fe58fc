// Runs the steps of a release build that need no Android or iOS SDK.
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import path from 'node:path'
import type { PlatformName } from '@/shared/ports'
import { dependencies } from '../package.json'
import { listAutolinkingErrors, listBundleErrors, type Bundle } from './releaseChecks'
import {
  PROJECT_DIRECTORY,
  resolvePackageFile,
  runCommand,
  runReactNativeScript,
} from './runCommand'

const PLATFORMS: PlatformName[] = ['android', 'ios']

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
}

function assertNoErrors(platform: PlatformName, errors: string[]) {
  if (errors.length > 0) throw new Error(errors.map(error => `${platform}: ${error}`).join('\n'))
}

function checkAutolinking(platform: PlatformName) {
  const nativePackageNames = Object.keys(dependencies).filter(name =>
    existsSync(path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android')),
  )
  const config = JSON.parse(runReactNativeScript('cli.js', ['config', '--platform', platform]))
  assertNoErrors(platform, listAutolinkingErrors(platform, nativePackageNames, config.dependencies))
}

function runCodegen(platform: PlatformName, outputDirectory: string) {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ])
}

function createBundle(platform: PlatformName, bundlePath: string): Bundle {
  const sourceMapPath = `${bundlePath}.map`
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
    `--sourcemap-output=${sourceMapPath}`,
  ])
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  return {
    code: readFileSync(bundlePath, 'utf8'),
    sourcePaths: sources.map(sourcePath =>
      path.relative(PROJECT_DIRECTORY, sourcePath).replaceAll(path.sep, '/'),
    ),
  }
}

function compileBundle(bundlePath: string, bytecodePath: string) {
  const hermescPath = HERMESC_PATHS[process.platform]
  if (!hermescPath) throw new Error(`hermes-compiler has no binary for ${process.platform}`)
  const hermesc = resolvePackageFile('hermes-compiler', hermescPath)
  runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath])
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', 'bundle', platform)
  const bundlePath = path.join(outputDirectory, 'index.bundle')
  const bytecodePath = path.join(outputDirectory, 'index.hbc')
  rmSync(outputDirectory, { recursive: true, force: true })
  mkdirSync(outputDirectory, { recursive: true })

  checkAutolinking(platform)
  runCodegen(platform, path.join(outputDirectory, 'codegen'))
  assertNoErrors(platform, listBundleErrors(platform, createBundle(platform, bundlePath)))
  compileBundle(bundlePath, bytecodePath)

  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(2)
  console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${sizeMegabytes} MB`)
}
