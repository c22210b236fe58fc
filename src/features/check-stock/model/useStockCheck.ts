import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'
import { useCabinet } from '@/entities/cabinet-item'
import { parsePackCode, useOfflineCatalog, type PackCode } from '@/entities/catalog-product'
import { useIsOnline, useServices, useToday } from '@/shared/services'
import { identifyPack, type Identification } from './identifyPack'
import { getStockIndex } from './stockIndex'
import type { StockSubject } from './stockSubject'
import { getStockVerdict } from './stockVerdict'

interface Selection {
  code: PackCode | null
  /** Set when no lookup is needed: the user chose a medicine, or the code was unreadable. */
  identification?: Identification
}

export type StockCheck = ReturnType<typeof useStockCheck>

export function useStockCheck() {
  const services = useServices()
  const cabinet = useCabinet()
  const today = useToday()
  const [selection, setSelection] = useState<Selection>({ code: null })
  const { code } = selection
  const gtin = selection.identification ? undefined : code?.gtin

  // A code that was not found is looked up again when a source of answers appears.
  const sources = [useIsOnline(), !!useOfflineCatalog().data, cabinet.itemsByGtin.has(gtin ?? '')]
  const lookup = useQuery({
    queryKey: ['packIdentification', gtin, sources],
    queryFn: gtin ? ({ signal }) => identifyPack(services, gtin, signal) : skipToken,
  })
  const identification = selection.identification ?? lookup.data
  const subject = identification?.kind === 'identified' ? identification.subject : null
  const verdict = useMemo(
    () => subject && getStockVerdict(cabinet, subject, today),
    [cabinet, subject, today],
  )

  // Built while the user aims the camera, so that the first verdict does not wait for it.
  useEffect(() => {
    getStockIndex(cabinet)
  }, [cabinet])

  return {
    code,
    identification,
    verdict,
    hasLookupFailed: lookup.isError,
    isLookingUp: lookup.isFetching,
    retryLookup: () => lookup.refetch(),
    checkPayload(payload: string) {
      const scannedCode = parsePackCode(payload, today)
      setSelection({
        code: scannedCode,
        identification: scannedCode ? undefined : { kind: 'notFound', reason: 'unreadable' },
      })
    },
    checkSubject(typedSubject: StockSubject) {
      setSelection({ code: null, identification: { kind: 'identified', subject: typedSubject } })
    },
    /** Answers an ambiguous code. Null rejects every candidate. */
    resolveAmbiguity(chosenSubject: StockSubject | null) {
      setSelection({
        code,
        identification: chosenSubject
          ? { kind: 'identified', subject: chosenSubject }
          : { kind: 'notFound', reason: 'rejected' },
      })
    },
  }
}
