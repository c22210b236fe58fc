import { useTranslation } from 'react-i18next'
import { useServices, useStoreState } from '@/shared/services'
import { Banner, useAction, useDialog } from '@/shared/ui'
import { discardLeftoverLinks } from '../model/calendarActions'
import { calendarStatusStore } from '../model/calendarStatus'
import { useCalendarSetup } from './useCalendarSetup'

/** Renders nothing unless the calendar holds outdated events that could not be deleted. */
export function LeftoverEventsBanner() {
  const { t } = useTranslation()
  const services = useServices()
  const { showDialog } = useDialog()
  const { grantAccess } = useCalendarSetup()
  const { permission, leftoverMarkers } = useStoreState(calendarStatusStore)
  const cause = permission === 'granted' ? 'failed' : 'noPermission'

  const [removeEvents] = useAction(async () => {
    const runChoice = await showDialog({
      title: t('sync.calendar.leftover.action'),
      message: t(`sync.calendar.leftover.${cause}`),
      choices: [
        {
          label: t(`sync.calendar.problems.${cause}.action`),
          value: cause === 'failed' ? () => services.reconcileDevice() : grantAccess,
        },
        { label: t('sync.calendar.leftover.discard'), value: () => discardLeftoverLinks(services) },
      ],
    })
    await runChoice?.()
  }, t('sync.calendar.problems.failed.title'))

  if (leftoverMarkers.length === 0) return null
  return (
    <Banner
      icon="calendar-remove-outline"
      title={t('sync.calendar.leftover.title')}
      message={t('sync.calendar.leftover.message')}
      action={{ label: t('sync.calendar.leftover.action'), onPress: removeEvents }}
    />
  )
}
