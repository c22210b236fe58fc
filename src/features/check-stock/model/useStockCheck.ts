import { skipToken, useQuery } from '@tanstack/react-query'
import { debounce, isEqual } from 'es-toolkit'
import { useEffect, useMemo, useState } from 'react'
import { useCabinet } from '@/entities/cabinet-item'
import {
  lookUpGtinInRegister,
  parsePackCode,
  useOfflineCatalog,
  type PackCode,
} from '@/entities/catalog-product'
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

const UNREADABLE_SELECTION: Selection = {
  code: null,
  identification: { kind: 'notFound', reason: 'unreadable' },
}

/** A box may show a QR code beside its pack code, and the camera then reports both in turn. */
const UNREADABLE_DELAY_MS = 400

export type StockCheck = ReturnType<typeof useStockCheck>

export function useStockCheck() {
  const services = useServices()
  const cabinet = useCabinet()
  const today = useToday()
  const [selection, setSelection] = useState<Selection>({ code: null })
  const [query, setQuery] = useState('')
  const isTyping = query.trim() !== ''
  const { code } = selection
  const gtin = selection.identification ? undefined : code?.gtin

  // A code that was not found is looked up again when a source of answers appears.
  const sources = [useIsOnline(), !!useOfflineCatalog().data, cabinet.itemsByGtin.has(gtin ?? '')]
  const lookup = useQuery({
    queryKey: ['packIdentification', gtin, sources],
    queryFn: gtin ? ({ signal }) => identifyPack(services, gtin, signal) : skipToken,
  })
  // The cached answer is shown at once, and withdrawn if the register has a second medicine.
  const isUnverified = lookup.data?.kind === 'identified' && !!lookup.data.isUnverified
  const verification = useQuery({
    queryKey: ['packVerification', gtin, sources],
    queryFn:
      gtin && isUnverified
        ? ({ signal }) => lookUpGtinInRegister(services, gtin, signal)
        : skipToken,
  })
  const identification =
    selection.identification ??
    (verification.data?.kind === 'ambiguous' ? verification.data : lookup.data)
  const subject = identification?.kind === 'identified' ? identification.subject : null
  const verdict = useMemo(
    () => subject && getStockVerdict(cabinet, subject, today),
    [cabinet, subject, today],
  )

  // Built while the user aims the camera, so that the first verdict does not wait for it.
  useEffect(() => {
    getStockIndex(cabinet)
  }, [cabinet])

  const reportUnreadable = useMemo(
    () => debounce(() => setSelection(UNREADABLE_SELECTION), UNREADABLE_DELAY_MS),
    [],
  )
  useEffect(() => reportUnreadable.cancel, [reportUnreadable])

  function applySelection(nextSelection: Selection) {
    reportUnreadable.cancel()
    setSelection(nextSelection)
    setQuery('')
  }

  function checkPayload(payload: string) {
    const scannedCode = parsePackCode(payload, today)
    if (!scannedCode) return isTyping ? undefined : reportUnreadable()
    const isSameGtin = scannedCode.gtin === code?.gtin
    // A box without an answer stays in view while the user types the name on it.
    if (isTyping && isSameGtin && !verdict) return
    // The EAN of a box must not discard the expiry that its DataMatrix gave.
    const nextSelection = { code: isSameGtin && !scannedCode.expiryDate ? code : scannedCode }
    // An equal selection keeps its identity, so that the list is not scrolled back.
    applySelection(isEqual(nextSelection, selection) ? selection : nextSelection)
  }

  return {
    selection,
    query,
    isTyping,
    identification,
    verdict,
    isUnverified: isUnverified && verification.data?.kind !== 'found',
    hasLookupFailed: lookup.isError,
    isLookingUp: lookup.isFetching,
    setQuery,
    checkPayload,
    retryLookup: () => lookup.refetch(),
    checkSubject: (typedSubject: StockSubject) =>
      applySelection({ code: null, identification: { kind: 'identified', subject: typedSubject } }),
    /** Answers an ambiguous code. Null rejects every candidate. */
    resolveAmbiguity: (chosenSubject: StockSubject | null) =>
      applySelection({
        code,
        identification: chosenSubject
          ? { kind: 'identified', subject: chosenSubject }
          : { kind: 'notFound', reason: 'rejected' },
      }),
  }
}
