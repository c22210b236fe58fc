import type { i18n as I18n } from 'i18next'
import { DAY_MS, toIsoDateTime } from '@/shared/lib/date'
import type { LocalNotification } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import { listAlertKeys } from './alert'

const TEST_NOTICE_ID = 'test'

/** How long before the first omitted alert each notice asks the user to open the app. */
export const RENEWAL_NOTICES = [
  { name: 'early', leadTimeMs: DAY_MS },
  { name: 'final', leadTimeMs: 0 },
] as const

export function createRenewalNotices(firstOmittedTimestamp: number, i18n: I18n) {
  return RENEWAL_NOTICES.map(({ name, leadTimeMs }): LocalNotification => {
    const fireAt = toIsoDateTime(firstOmittedTimestamp - leadTimeMs)
    const texts = i18n.t(`sync.notification.renewal.${name}`, { returnObjects: true })
    // Android deletes a fired id after its delivery was handled, so an id is never reused.
    return { ...texts, id: `renewal/${name}/${fireAt}`, kind: 'status', fireAt, data: {} }
  })
}

/** A notice about an unsaved answer stays until its doses are answered. */
export function isNoticeRelevant(notice: LocalNotification, openKeys: ReadonlySet<string>) {
  return notice.id === TEST_NOTICE_ID || listAlertKeys(notice).some(key => openKeys.has(key))
}

export function configureNotifier({ notifier, i18n }: AppServices): Promise<void> {
  return notifier.configure(i18n.t('sync.notification.labels', { returnObjects: true }))
}

export function displayTestNotice(services: AppServices): Promise<void> {
  const texts = services.i18n.t('sync.notification.test', { returnObjects: true })
  return displayNotice(services, { ...texts, id: TEST_NOTICE_ID, data: {} })
}

/** Replaces a dose notification whose action failed: pressing an action has already removed it. */
export function displayUnsavedNotice(
  services: AppServices,
  { id, title, body, data }: LocalNotification,
): Promise<void> {
  const texts = services.i18n.t('sync.notification.unsaved', { returnObjects: true })
  return displayNotice(services, {
    id: `unsaved/${id}`,
    title: texts.title,
    body: [texts.body, title, body].join('\n'),
    data,
  })
}

async function displayNotice(
  services: AppServices,
  notice: Omit<LocalNotification, 'kind' | 'fireAt'>,
) {
  const fireAt = toIsoDateTime(services.clock.getTimestamp())
  await configureNotifier(services)
  await services.notifier.display({ ...notice, kind: 'status', fireAt }, { isSilent: false })
}
