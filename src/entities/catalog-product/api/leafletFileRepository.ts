import { upsertRows, type Table, type Transaction } from '@/shared/database'
import type { IsoDateTime } from '@/shared/lib/date'
import type { SqlExecutor } from '@/shared/ports'
import type { DocumentKind } from '../model/catalogProduct'

interface LeafletFile {
  productId: string
  kind: DocumentKind
  localPath: string
  sizeBytes: number
  downloadedAt: IsoDateTime
  /** 1 when the register may have a newer document. */
  isOutdated: 0 | 1
}

const LEAFLET_FILES_TABLE: Table<LeafletFile> = {
  name: 'leafletFiles',
  columns: ['productId', 'kind', 'localPath', 'sizeBytes', 'downloadedAt', 'isOutdated'],
}

export async function findLeafletFile(
  executor: SqlExecutor,
  productId: string,
  kind: DocumentKind,
): Promise<LeafletFile | undefined> {
  const [file] = await executor.execute<LeafletFile>(
    'SELECT * FROM leafletFiles WHERE productId = ? AND kind = ?',
    [productId, kind],
  )
  return file
}

export function upsertLeafletFile(transaction: Transaction, file: LeafletFile): Promise<void> {
  return upsertRows(transaction, LEAFLET_FILES_TABLE, [file])
}

export async function markLeafletFilesOutdated(transaction: Transaction): Promise<void> {
  await transaction.execute('UPDATE leafletFiles SET isOutdated = 1')
}
