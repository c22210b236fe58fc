import fs from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { eventEmitterMethods, isAndroid, phone } from './phone'

const sandboxDirectory = fs.mkdtempSync(path.join(tmpdir(), 'doseshelf-sandbox-'))

export const DIRECTORIES = {
  documents: `${sandboxDirectory}/documents`,
  temporary: `${sandboxDirectory}/temporary`,
  pictures: `${sandboxDirectory}/pictures`,
}

afterAll(() => fs.rmSync(sandboxDirectory, { recursive: true }))

export function resetSandbox() {
  for (const directory of Object.values(DIRECTORIES)) {
    fs.rmSync(directory, { recursive: true, force: true })
    fs.mkdirSync(directory)
  }
}

/** Paths are relative to the sandbox. */
export function listSandboxFiles() {
  return fs
    .readdirSync(sandboxDirectory, { recursive: true })
    .filter(entry => fs.statSync(path.join(sandboxDirectory, entry)).isFile())
}

export function writeSandboxFile(filePath, content) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true })
  fs.writeFileSync(filePath, content)
  return filePath
}

function toCallbackMethod(operation) {
  return (...parameters) => {
    const callback = parameters.pop()
    Promise.resolve()
      .then(() => operation(...parameters))
      .then(
        result => callback(null, result),
        error => callback(error.message),
      )
  }
}

function statPath(filePath) {
  const stats = fs.statSync(filePath)
  const type = stats.isDirectory() ? 'directory' : 'file'
  return { filename: path.basename(filePath), size: String(stats.size), type }
}

function assertReplaceable(destinationPath) {
  if (!isAndroid && fs.existsSync(destinationPath)) throw new Error(`${destinationPath} exists`)
}

export const ReactNativeBlobUtil = {
  ...eventEmitterMethods,
  getConstants: () => ({ DocumentDir: DIRECTORIES.documents, PictureDir: DIRECTORIES.pictures }),
  exists(filePath, callback) {
    const stats = fs.statSync(filePath, { throwIfNoEntry: false })
    callback(stats !== undefined, stats?.isDirectory() ?? false)
  },
  stat: toCallbackMethod(statPath),
  lstat: toCallbackMethod(directory =>
    fs.readdirSync(directory).map(name => statPath(path.join(directory, name))),
  ),
  ls: async directory => fs.readdirSync(directory),
  readFile: async (filePath, encoding) => fs.readFileSync(filePath, encoding),
  async mkdir(directory) {
    if (fs.existsSync(directory)) throw new Error(`${directory} already exists`)
    fs.mkdirSync(directory, { recursive: true })
  },
  unlink: toCallbackMethod(filePath => fs.rmSync(filePath, { recursive: true, force: !isAndroid })),
  mv: toCallbackMethod((sourcePath, destinationPath) => {
    assertReplaceable(destinationPath)
    if (sourcePath.startsWith(DIRECTORIES.pictures)) throw new Error('Cross-device rename')
    fs.renameSync(sourcePath, destinationPath)
  }),
  cp: toCallbackMethod((sourcePath, destinationPath) => {
    assertReplaceable(destinationPath)
    fs.copyFileSync(sourcePath, destinationPath)
  }),
  async slice(sourcePath, destinationPath, start, end) {
    if (phone.isDiskFull && isAndroid) throw new Error('No space left on device')
    const bytes = fs.readFileSync(sourcePath).subarray(start, phone.isDiskFull ? start : end)
    fs.writeFileSync(destinationPath, bytes)
  },
  async excludeFromBackupKey(url) {
    phone.backupExclusions.push(fs.realpathSync(new URL(url).pathname))
  },
}

export const RNFSManager = {
  ...eventEmitterMethods,
  RNFSTemporaryDirectoryPath: DIRECTORIES.temporary + (isAndroid ? '' : '/'),
  writeFile: async (filePath, base64) => fs.writeFileSync(filePath, base64, 'base64'),
  readFile: async uriOrPath =>
    isAndroid && uriOrPath === phone.pickedDocument.uri
      ? phone.pickedDocument.bytes.toString('base64')
      : fs.readFileSync(uriOrPath, 'base64'),
}
