import { existsSync } from 'node:fs'
import path from 'node:path'

/** Resolves `relativePath` against REFERENCE_DATA_DIR. Throws when there is no such file. */
export function getReferencePath(relativePath: string): string {
  const dataDirectory = process.env.REFERENCE_DATA_DIR
  if (!dataDirectory) {
    throw new Error(`REFERENCE_DATA_DIR must be set to the directory that holds ${relativePath}`)
  }
  const absolutePath = path.resolve(dataDirectory, relativePath)
  if (!existsSync(absolutePath)) {
    throw new Error(`REFERENCE_DATA_DIR is ${dataDirectory}, but ${absolutePath} does not exist`)
  }
  return absolutePath
}

export const REPORT_PATH = getReferencePath('register/report-2026-12-23.csv')
