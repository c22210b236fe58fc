import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..')

export function resolvePackageFile(packageName: string, filePath: string): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath)
}

/** Returns the standard output. Throws when the exit code is not 0. */
export function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  })
}

export function runReactNativeScript(scriptPath: string, scriptArguments: string[]): string {
  const script = resolvePackageFile('react-native', scriptPath)
  return runCommand(process.execPath, [script, ...scriptArguments])
}
