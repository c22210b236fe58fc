import { compact, memoize, sumBy } from 'es-toolkit'
import type { i18n as I18n } from 'i18next'
import { getEffectiveExpiryDate, getItemTitle, type CabinetItem } from '@/entities/cabinet-item'
import { describeDose, isSameDose, type Dose, type Occurrence } from '@/entities/dose-reminder'
import { getFormatter } from '@/shared/i18n'
import { getLaterDate, toIsoDateTime, type IsoDate } from '@/shared/lib/date'
import { indexBy } from '@/shared/lib/indexBy'
import type { LocalNotification } from '@/shared/ports'
import { joinAlertKeys, type AlertGroup, type DoseAlert, type ExpiryNotice } from './alert'

/** An expiry notification names this many items and counts the others. */
export const MAX_NAMED_ITEM_COUNT = 5

/** The occurrences of one dose time share a line until their dose changes. */
interface DoseLine {
  dose: Occurrence
  text: string
  lastUsableDate: IsoDate
}

/** Returns a function that builds the notification of a group. `items` is `AlertSources.items`. */
export function createNotificationBuilder(items: readonly CabinetItem[], i18n: I18n) {
  const describeDoses = createDoseDescriber(items, i18n)

  return (group: AlertGroup): LocalNotification => {
    const { title, body, ...data } =
      group.kind === 'dose' ? describeDoses(group.alerts) : describeExpiry(group.alerts, i18n)
    return {
      id: group.id,
      kind: group.kind,
      fireAt: toIsoDateTime(group.timestamp),
      title,
      body,
      data: { ...data, alertKeys: joinAlertKeys(group.alerts) },
    }
  }
}

function createDoseDescriber(items: readonly CabinetItem[], i18n: I18n) {
  const formatter = getFormatter(i18n)
  const noStockText = i18n.t('sync.notification.noStock')
  const stockByKey = indexBy(items, item => (item.packCount > 0 ? [item.medicineKey] : []))
  const itemsById = new Map(items.map(item => [item.id, item]))
  const getDoseText = memoize((dose: Dose) => describeDose(dose, formatter), {
    getCacheKey: ({ doseText, quantity, unit }) => `${quantity}/${unit}/${doseText}`,
  })
  const linesByDoseTimeId = new Map<string, DoseLine>()

  function createLine({ itemId, occurrence }: DoseAlert): DoseLine {
    const item = itemsById.get(itemId)!
    const expiryDates = stockByKey.get(item.medicineKey)?.map(getEffectiveExpiryDate) ?? []
    return {
      dose: occurrence,
      text: `${getItemTitle(item)}: ${getDoseText(occurrence)}`,
      lastUsableDate: expiryDates.reduce(getLaterDate, ''),
    }
  }

  function describeAlert(alert: DoseAlert) {
    const { occurrence } = alert
    let line = linesByDoseTimeId.get(occurrence.doseTimeId)
    if (line?.dose.reminderId !== occurrence.reminderId || !isSameDose(line.dose, occurrence)) {
      line = createLine(alert)
      linesByDoseTimeId.set(occurrence.doseTimeId, line)
    }
    return occurrence.date > line.lastUsableDate ? `${line.text} (${noStockText})` : line.text
  }

  // Every dose is named, because the Taken action records them all.
  return (alerts: readonly DoseAlert[]) => {
    const { personName, time } = alerts[0]!.occurrence
    const summary = i18n.t('sync.notification.doseTitle', { count: alerts.length, time })
    return {
      title: compact([personName, summary]).join(' · '),
      body: alerts.map(describeAlert).join('\n'),
    }
  }
}

function describeExpiry(notices: readonly ExpiryNotice[], i18n: I18n) {
  const { formatDate } = getFormatter(i18n)
  const count = sumBy(notices, notice => notice.itemCount)
  const lines = notices
    .flatMap(({ items, expiryDate }) => {
      const dateText = i18n.t('sync.notification.expiryDate', { date: formatDate(expiryDate) })
      return items.map(item => `${getItemTitle(item)}: ${dateText}`)
    })
    .slice(0, MAX_NAMED_ITEM_COUNT)
  if (count > lines.length) {
    lines.push(i18n.t('sync.notification.moreItems', { count: count - lines.length }))
  }
  return {
    title: i18n.t('sync.notification.expiryTitle', { count }),
    body: lines.join('\n'),
    ...(count === 1 && { itemId: notices[0]!.items[0]!.id }),
  }
}
