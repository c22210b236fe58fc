import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import type { CabinetItem } from '@/entities/cabinet-item'
import {
  describeTakenAt,
  useDoseEntries,
  useLastTakenRecords,
  type DoseEntry,
} from '@/entities/dose-record'
import { describeDose } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { addDays } from '@/shared/lib/date'
import { useCurrentTime } from '@/shared/services'
import { Banner, ListCard, ListRow, useOverlay } from '@/shared/ui'
import { findCurrentDose } from '../model/doseTiming'
import { UnscheduledDoseForm } from './UnscheduledDoseForm'
import { useDoseEditor } from './useDoseEditor'

export function UnscheduledDoseCard({ item }: { item: CabinetItem }) {
  const { t, i18n } = useTranslation()
  const formatter = useFormatter()
  const now = useCurrentTime()
  const showOverlay = useOverlay()
  const editDose = useDoseEditor()
  const { medicineKey } = item
  const { data: lastRecords } = useLastTakenRecords([medicineKey])
  const { entries = [] } = useDoseEntries({
    medicineKey,
    fromDate: addDays(now.date, -1),
    toDate: now.date,
  })

  // Recording a scheduled dose as an extra one would leave its alert asking for it again.
  async function openForm() {
    const openDose = findCurrentDose(entries, now)
    const selectedDose = await showOverlay<DoseEntry>({
      kind: 'dialog',
      title: t('doses.unscheduled.record'),
      render: close => (
        <>
          {openDose && (
            <Banner
              title={t('doses.unscheduled.plannedTitle', {
                dose: compact([openDose.time, openDose.personName]).join(' · '),
              })}
              message={t('doses.unscheduled.plannedMessage')}
              action={{ label: t('doses.unscheduled.openPlanned'), onPress: () => close(openDose) }}
            />
          )}
          <UnscheduledDoseForm item={item} onDone={close} />
        </>
      ),
    })
    if (selectedDose) editDose(selectedDose)
  }

  return (
    <ListCard>
      {lastRecords?.map(record => (
        <ListRow
          key={record.id}
          icon="history"
          title={t('doses.lastTaken.at', { when: describeTakenAt(record.takenAt!, now, i18n) })}
          detail={compact([describeDose(record, formatter), record.personName]).join(' · ')}
        />
      ))}
      <ListRow
        icon="plus-circle-outline"
        title={t('doses.unscheduled.record')}
        detail={lastRecords?.length === 0 ? t('doses.lastTaken.never') : null}
        onPress={openForm}
      />
    </ListCard>
  )
}
