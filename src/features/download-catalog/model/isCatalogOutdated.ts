import type { OfflineCatalog } from '@/entities/catalog-product'
import { countDaysBetween, type IsoDate } from '@/shared/lib/date'

const MAX_AGE_DAYS = 30

export function isCatalogOutdated({ reportDate }: OfflineCatalog, today: IsoDate): boolean {
  return countDaysBetween(reportDate, today) > MAX_AGE_DAYS
}
