import { useTranslation } from 'react-i18next'
import { getTakenTime, type DoseRecord } from '@/entities/dose-record'
import { useServices } from '@/shared/services'
import { useAction, useToast } from '@/shared/ui'
import { recordDose } from '../model/recordDose'

/** Returns `showAnswerToast`, which confirms new records and offers to undo exactly those. */
export function useAnswerToast() {
  const { t } = useTranslation()
  const services = useServices()
  const showToast = useToast()
  const [clearRecords] = useAction((records: readonly DoseRecord[]) =>
    recordDose(services, { recordIds: records.map(({ id }) => id), status: 'cleared' }),
  )

  return (records: readonly DoseRecord[]) => {
    const [record] = records
    if (!record) return
    const count = records.length
    showToast({
      title: t(`doses.answered.${record.status}`, { time: getTakenTime(record)?.time }),
      message: count === 1 ? record.medicineName : t('doses.doseCount', { count }),
      action: { label: t('common.actions.undo'), onPress: () => clearRecords(records) },
    })
  }
}
