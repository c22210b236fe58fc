import { getAdapters, IMPLEMENTATIONS } from './implementations'
import { listSandboxFiles } from './nativeModules/fileSystem'
import { phone } from './nativeModules/phone'

const CONTENT = '\uFEFFname\r\nMaść 💊'

describe.each(IMPLEMENTATIONS)('BackupFiles $name', ({ getPorts, isFake }) => {
  function pickFile(name, bytes) {
    if (isFake) phone.device.backupFiles.selectFile(bytes, name)
    else phone.pickedDocument = { name, bytes }
    return getPorts().backupFiles.pickFile()
  }

  test('shareFile offers the content as UTF-8 and accepts a cancelled sheet', async () => {
    await getPorts().backupFiles.shareFile('my backup.csv', CONTENT)

    const { sharedFiles } = isFake ? phone.device.backupFiles : phone
    expect(sharedFiles).toEqual([{ fileName: 'my backup.csv', content: CONTENT }])
  })

  test('pickFile returns null when the user cancels', async () => {
    expect(await getPorts().backupFiles.pickFile()).toBeNull()
  })

  test('pickFile reads a file whose name needs percent-encoding', async () => {
    const name = 'kopia #2 100% żony.csv'
    const file = await pickFile(name, Buffer.from(CONTENT))

    expect(file).toMatchObject({ name, sizeBytes: Buffer.byteLength(CONTENT) })
    expect(await file.readText()).toBe(CONTENT)
  })

  test('readText replaces an invalid byte with U+FFFD', async () => {
    const file = await pickFile('windows-1250.csv', Buffer.of(0xaf, 0x65, 0x6c))

    expect(await file.readText()).toBe('\uFFFDel')
  })
})

describe('the BackupFiles adapter', () => {
  test('measures a file whose provider reports no size', async () => {
    phone.pickedDocument = { name: 'backup.csv', bytes: Buffer.from('row'), size: null }

    expect(await getAdapters().backupFiles.pickFile()).toMatchObject({ sizeBytes: 3 })
  })

  test('keeps a shared file until clearCache', async () => {
    await getAdapters().backupFiles.shareFile('backup.csv', CONTENT)
    expect(listSandboxFiles()).toEqual(['temporary/backup.csv'])

    await getAdapters().fileStore.clearCache()
    expect(listSandboxFiles()).toEqual([])
  })
})
