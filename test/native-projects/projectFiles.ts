import { readFileSync } from 'node:fs'
import path from 'node:path'

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '../..', ...segments)
}

export function readProjectFile(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8')
}
