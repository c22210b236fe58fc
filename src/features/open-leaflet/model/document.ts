import type { DocumentKind, ProductReference } from '@/entities/catalog-product'
import type { DownloadRequest } from '@/shared/ports'

export interface DocumentReference extends ProductReference {
  kind: DocumentKind
}

export type DocumentResult =
  | { status: 'ready'; path: string }
  | { status: 'missing'; isCentrallyAuthorised: boolean }
  | { status: 'unsupported' | 'unknownProduct' }
  | {
      status: 'failed'
      reason: 'offline' | 'noAnswer' | 'notDocument' | 'tooLarge' | 'storage' | 'damaged'
    }

export type DownloadOptions = Pick<DownloadRequest, 'signal' | 'onProgress'>
