import {
  getProductFields,
  listCabinetItemsByIds,
  upsertCabinetItems,
  type CabinetItem,
} from '@/entities/cabinet-item'
import {
  createReportParser,
  parsePackAmount,
  saveProducts,
  type CatalogProduct,
} from '@/entities/catalog-product'
import { upsertDoseRecords } from '@/entities/dose-record'
import { listOccurrences, upsertReminders } from '@/entities/dose-reminder'
import type { Transaction } from '@/shared/database'
import { addDays, getLastDayOfMonth, getMonth, HOUR_MS, type IsoDate } from '@/shared/lib/date'
import { getCurrentTime, toTimestamp, type ZonedTime } from '@/shared/lib/zonedTime'
import type { AppServices } from '@/shared/services'
import { buildCabinetItem } from '../../test/helpers/buildCabinetItem'
import { buildDoseRecord } from '../../test/helpers/buildDoseRecord'
import { buildReminder } from '../../test/helpers/buildReminder'
import reportText from '../../test/register/report.csv?raw'
import { SAMPLE_MEDICINES, type SampleCourse, type SampleMedicine } from './household'

function buildSampleItem(medicine: SampleMedicine, product: CatalogProduct, today: IsoDate) {
  const { productName, daysUntilExpiry, hasExactExpiryDay, course, ...itemFields } = medicine
  const { gtin, description } = product.packs[0]!
  const expiryDate = addDays(today, daysUntilExpiry)
  return buildCabinetItem({
    ...getProductFields(product, gtin),
    ...parsePackAmount(description, product.form),
    ...itemFields,
    id: `sample-${gtin}`,
    gtin,
    expiryDate: hasExactExpiryDay ? expiryDate : getLastDayOfMonth(getMonth(expiryDate)),
  })
}

async function insertCourse(
  transaction: Transaction,
  course: SampleCourse,
  item: CabinetItem,
  now: ZonedTime,
) {
  const { daysSinceStart, skippedDoseNumber, unconfirmedDoseNumber, ...options } = course
  const startDate = addDays(now.date, -daysSinceStart)
  const reminder = buildReminder({ ...options, itemId: item.id, unit: item.unit, startDate })
  const records = listOccurrences(reminder, startDate, now.date)
    .filter(({ date, time }) => toTimestamp(date, time, now.timeZone) < now.timestamp - HOUR_MS)
    .filter(({ doseNumber }) => doseNumber !== unconfirmedDoseNumber)
    .map(occurrence => {
      const status = occurrence.doseNumber === skippedDoseNumber ? 'skipped' : 'taken'
      return buildDoseRecord(item, { ...occurrence, status, timeZone: now.timeZone })
    })
  await upsertReminders(transaction, [reminder])
  await upsertDoseRecords(transaction, records)
}

/** Adds the sample medicines that the cabinet lacks, dated relative to the device's clock. */
export async function loadSampleHousehold({
  calendar,
  clock,
  database,
  notifier,
}: AppServices): Promise<void> {
  const now = getCurrentTime(clock)
  const parser = createReportParser(now.date)
  const products = [...parser.parseChunk(reportText), ...parser.parseRemainder()]
  await Promise.all([notifier.requestPermission(), calendar.requestPermission()])

  await database.runTransaction(async transaction => {
    for (const medicine of SAMPLE_MEDICINES) {
      const product = products.find(({ name }) => name === medicine.productName)
      if (!product) throw new Error(`report.csv has no product named ${medicine.productName}`)
      const item = buildSampleItem(medicine, product, now.date)
      const [existingItem] = await listCabinetItemsByIds(transaction, [item.id])
      if (existingItem) continue
      await saveProducts(transaction, [product])
      await upsertCabinetItems(transaction, [item])
      if (medicine.course) await insertCourse(transaction, medicine.course, item, now)
    }
  })
}
