import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { describeDoseVariant, getFormLabel, ProductChooser } from '@/entities/catalog-product'
import { useFormatter } from '@/shared/i18n'
import { Button, ErrorState, LoadingState, Text, useHasElapsed } from '@/shared/ui'
import type { UnidentifiedReason } from '../model/identifyPack'
import { createProductSubject } from '../model/stockSubject'
import type { StockVerdict } from '../model/stockVerdict'
import type { StockCheck } from '../model/useStockCheck'
import { getHeadline, listVerdictDetails } from '../model/verdictText'
import { VerdictCard } from './VerdictCard'

/** A local lookup ends sooner, and must not flash a spinner. */
const PROGRESS_DELAY_MS = 150

/** The verdict, or the step that is needed to reach one. */
export function StockAnswer({ check }: { check: StockCheck }) {
  const { t } = useTranslation()
  const { code } = check.selection
  const { identification, verdict, resolveAmbiguity, retryLookup } = check
  if (verdict) {
    return (
      <IdentifiedAnswer verdict={verdict} isScanned={!!code} isUnverified={check.isUnverified} />
    )
  }
  if (check.isLookingUp) return <LookupProgress />
  if (check.hasLookupFailed) return <ErrorState onRetry={retryLookup} />
  if (identification?.kind === 'notFound') {
    return <UnidentifiedAnswer reason={identification.reason} onRetry={retryLookup} />
  }
  if (identification?.kind === 'ambiguous') {
    return (
      <ProductChooser
        products={identification.products}
        onChoose={product => resolveAmbiguity(createProductSubject(product, code?.gtin ?? null))}
        onReject={() => resolveAmbiguity(null)}
      />
    )
  }
  return (
    <Text variant="detail" color="secondary" isCentered>
      {t('stock.check.prompt')}
    </Text>
  )
}

function LookupProgress() {
  const { t } = useTranslation()
  return useHasElapsed(PROGRESS_DELAY_MS) && <LoadingState label={t('stock.check.lookingUp')} />
}

interface IdentifiedAnswerProps {
  verdict: StockVerdict
  isScanned: boolean
  isUnverified: boolean
}

function IdentifiedAnswer({ verdict, isScanned, isUnverified }: IdentifiedAnswerProps) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { name, strength, form, medicineKey, activeSubstances } = verdict.subject
  return (
    <VerdictCard kind={verdict.kind} headline={getHeadline(verdict, t)} medicineName={name}>
      <Text variant="detail">
        {t(isScanned ? 'stock.verdict.scanned' : 'stock.verdict.chosen')}{' '}
        <Text variant="detailStrong">{name}</Text>{' '}
        {compact([strength, describeDoseVariant(medicineKey), getFormLabel(form, t)]).join(', ')}
      </Text>
      {activeSubstances.length > 0 && (
        <Text variant="detail" numberOfLines={4}>
          {t('stock.verdict.substances', {
            count: activeSubstances.length,
            names: activeSubstances.join(', '),
          })}
        </Text>
      )}
      {listVerdictDetails(verdict, t, formatter).map(detail => (
        <Text key={detail} variant="detailStrong">
          {detail}
        </Text>
      ))}
      {isUnverified && <Text variant="detail">{t('stock.verdict.unverified')}</Text>}
    </VerdictCard>
  )
}

interface UnidentifiedAnswerProps {
  reason: UnidentifiedReason
  onRetry: () => void
}

function UnidentifiedAnswer({ reason, onRetry }: UnidentifiedAnswerProps) {
  const { t } = useTranslation()
  return (
    <VerdictCard kind="unidentified" headline={t('stock.headlines.unidentified')}>
      {reason !== 'rejected' && (
        <Text variant="detail">
          {t(reason === 'unreadable' ? 'stock.verdict.unreadable' : `catalog.notFound.${reason}`)}
        </Text>
      )}
      <Text variant="detailStrong">{t('stock.verdict.typeInstead')}</Text>
      {reason === 'noAnswer' && (
        <Button variant="outline" label={t('common.actions.retry')} onPress={onRetry} />
      )}
    </VerdictCard>
  )
}
