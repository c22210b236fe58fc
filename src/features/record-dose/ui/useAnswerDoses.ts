import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import type { DoseEntry, DoseRecordStatus } from '@/entities/dose-record'
import { useFormatter } from '@/shared/i18n'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { useServices } from '@/shared/services'
import { useAction, useDialog, useToast } from '@/shared/ui'
import { recordDose } from '../model/recordDose'
import { isEarlyDose } from '../model/takenTime'

/** Returns `answerDoses`, which answers open doses of one time and offers to undo that. */
export function useAnswerDoses() {
  const { t } = useTranslation()
  const { formatList } = useFormatter()
  const services = useServices()
  const showToast = useToast()
  const { confirmAction } = useDialog()
  const listNames = (doses: readonly { medicineName: string }[]) =>
    formatList(doses.map(({ medicineName }) => medicineName))

  const [clearRecords] = useAction((recordIds: string[]) =>
    recordDose(services, { recordIds, status: 'cleared' }),
  )

  const [answerDoses] = useAction(
    async (entries: readonly DoseEntry[], status: DoseRecordStatus) => {
      const firstEntry = entries[0]!
      if (status === 'taken' && isEarlyDose(firstEntry, getCurrentTime(services.clock))) {
        const isConfirmed = await confirmAction({
          title: t('doses.early.title', { time: firstEntry.time }),
          message: t('doses.early.message', { medicines: listNames(entries) }),
          confirmLabel: t('doses.early.confirm'),
        })
        if (!isConfirmed) return
      }

      const occurrences = compact(entries.map(({ occurrence }) => occurrence))
      const records = await recordDose(services, { occurrences, status })
      if (records.length === 0) return
      showToast({
        title: t(`doses.answered.${status}`),
        message:
          records.length === 1
            ? listNames(records)
            : t('doses.doseCount', { count: records.length }),
        action: {
          label: t('common.actions.undo'),
          onPress: () => clearRecords(records.map(({ id }) => id)),
        },
      })
    },
  )
  return answerDoses
}
