import { useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { ProductChooser } from '@/entities/catalog-product'
import { useServices } from '@/shared/services'
import { Button, ErrorState, LoadingState, useDiscardGuard, useToast } from '@/shared/ui'
import {
  createManualDraft,
  createProductDraft,
  lookUpDraft,
  type DraftLookup,
  type DraftSource,
  type ItemDraft,
} from '../model/itemDraft'
import { StepLayout } from './StepLayout'

interface LookupStepProps {
  source: DraftSource
  onReturnToScan: (() => void) | undefined
  onDone: (draft: ItemDraft) => void
}

/** Leaving this step aborts the request, so a late answer cannot reach the form. */
export function LookupStep({ source, onReturnToScan, onDone }: LookupStepProps) {
  const { t } = useTranslation()
  const services = useServices()
  const showToast = useToast()
  useDiscardGuard(
    { isDirty: false, isSubmitting: false },
    onReturnToScan && { open: onReturnToScan },
  )
  const { data, isError, refetch } = useQuery({
    queryKey: ['itemDraft', source],
    queryFn: ({ signal }) => lookUpDraft(services, source, signal),
    // It rejects only when the database fails, which `topics` causes to be logged.
    meta: { topics: [] },
  })
  const enterManually = () => onDone(createManualDraft(source))

  const handleLookup = useEffectEvent((lookup: DraftLookup) => {
    if (lookup.kind === 'found') onDone(lookup.draft)
    if (lookup.kind === 'notFound') {
      showToast({
        title: t('catalog.notFound.title'),
        message: t(`catalog.notFound.${lookup.reason}`),
      })
      enterManually()
    }
  })
  useEffect(() => {
    if (data) handleLookup(data)
  }, [data])

  function renderContent() {
    if (isError) return <ErrorState onRetry={refetch} />
    if (data?.kind !== 'ambiguous') return <LoadingState label={t('cabinet.add.lookingUp')} />
    return (
      <ProductChooser
        products={data.products}
        onChoose={product => onDone(createProductDraft(source, product))}
        onReject={enterManually}
      />
    )
  }

  return (
    <StepLayout
      step="scan"
      actions={
        <Button label={t('cabinet.add.enterManually')} variant="outline" onPress={enterManually} />
      }
    >
      {renderContent()}
    </StepLayout>
  )
}
