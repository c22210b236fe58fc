import { compact, uniq, uniqBy } from 'es-toolkit'
import { getMedicineSnapshot, listLatestRecordsBy, useDoseSources } from '@/entities/dose-record'
import { getCurrentRevision } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { useDatabaseQuery } from '@/shared/services'
import type { Option } from '@/shared/ui'

type FilterOptions = Record<'medicineKey' | 'personName', Option<string>[]>

/** The medicines and people that have a reminder or a record, ordered by name. */
export function useFilterOptions(): FilterOptions {
  const { compareNames } = useFormatter()
  const { reminders, itemsById } = useDoseSources()
  const { data: records = [] } = useDatabaseQuery({
    queryKey: ['historyFilterOptions'],
    topics: ['doseRecords', 'cabinetItems'],
    load: async executor => [
      ...(await listLatestRecordsBy(executor, 'medicineKey')),
      ...(await listLatestRecordsBy(executor, 'personName')),
    ],
  })

  const items = compact(reminders.map(({ itemId }) => itemsById.get(itemId)))
  const medicines = uniqBy(
    [...items.map(getMedicineSnapshot), ...records],
    ({ medicineKey }) => medicineKey,
  )
  const personNames = [...reminders.map(getCurrentRevision), ...records].map(
    ({ personName }) => personName,
  )
  const sortOptions = (options: Option<string>[]) =>
    options.sort((first, second) => compareNames(first.label, second.label))

  return {
    medicineKey: sortOptions(
      medicines.map(({ medicineKey, medicineName }) => ({
        value: medicineKey,
        label: medicineName,
      })),
    ),
    personName: sortOptions(uniq(compact(personNames)).map(name => ({ value: name, label: name }))),
  }
}
