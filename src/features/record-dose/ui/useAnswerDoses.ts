import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import type { DoseEntry, DoseRecordStatus } from '@/entities/dose-record'
import { useFormatter } from '@/shared/i18n'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { useServices } from '@/shared/services'
import { useAction, useDialog } from '@/shared/ui'
import { isEarlyDose } from '../model/doseTiming'
import { recordDose } from '../model/recordDose'
import { useAnswerToast } from './useAnswerToast'

/** Returns `answerDoses`, which takes or skips open doses that share a time. */
export function useAnswerDoses() {
  const { t } = useTranslation()
  const { formatList } = useFormatter()
  const services = useServices()
  const showAnswerToast = useAnswerToast()
  const { confirmAction } = useDialog()

  function confirmEarlyDoses(entries: readonly DoseEntry[]) {
    const medicines = formatList(entries.map(({ medicineName }) => medicineName))
    return confirmAction({
      title: t('doses.early.title', { time: entries[0]!.time }),
      message: t('doses.early.message', { medicines }),
      confirmLabel: t('doses.early.confirm'),
    })
  }

  const [answerDoses] = useAction(
    async (entries: readonly DoseEntry[], status: DoseRecordStatus) => {
      const isEarly = status === 'taken' && isEarlyDose(entries[0]!, getCurrentTime(services.clock))
      if (isEarly && !(await confirmEarlyDoses(entries))) return
      const occurrences = compact(entries.map(({ occurrence }) => occurrence))
      showAnswerToast(await recordDose(services, { occurrences, status }))
    },
  )
  return answerDoses
}
