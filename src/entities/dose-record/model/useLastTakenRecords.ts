import { uniqBy } from 'es-toolkit'
import { useDatabaseQuery } from '@/shared/services'
import { listLastTakenRecords } from '../api/doseRecordRepository'

/** How many recent doses of a medicine are searched for the people who take it. */
const RECENT_DOSE_COUNT = 30

/** The last dose that each person took of each medicine, the most recent first. */
export function useLastTakenRecords(medicineKeys: readonly string[]) {
  return useDatabaseQuery({
    queryKey: ['lastTakenRecords', medicineKeys],
    topics: ['doseRecords'],
    load: async executor =>
      uniqBy(await listLastTakenRecords(executor, medicineKeys, RECENT_DOSE_COUNT), record =>
        [record.medicineKey, record.personName].join(),
      ),
  })
}
