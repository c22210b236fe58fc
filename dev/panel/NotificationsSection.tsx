import { sortBy } from 'es-toolkit'
import moment from 'moment-timezone'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import {
  MAX_PENDING_NOTIFICATIONS,
  type DoseActionId,
  type LocalNotification,
} from '@/shared/ports'
import { Section, type DeviceProps } from './Section'

const DOSE_ACTION_IDS: DoseActionId[] = ['take', 'snooze', 'skip']

interface NotificationRowProps {
  notification: LocalNotification
  timeZone: string
  children?: ReactNode
}

function NotificationRow({ notification, timeZone, children }: NotificationRowProps) {
  return (
    <li>
      <small>
        {moment.tz(notification.fireAt, timeZone).locale('en').format('ddd D MMM YYYY, HH:mm')}
      </small>
      <strong>{notification.title}</strong>
      <p>{notification.body}</p>
      {children}
    </li>
  )
}

export function NotificationsSection({ device }: DeviceProps) {
  const { displayedNotifications, pendingNotifications, notificationLabels, timeZone } = useStore(
    device.store,
  )
  const { previewDevice } = window
  const upcomingNotifications = sortBy(
    pendingNotifications.map(row => row.notification),
    ['fireAt'],
  )
  const nextNotification = upcomingNotifications.find(
    ({ fireAt }) => Date.parse(fireAt) > device.clock.getTimestamp(),
  )

  return (
    <Section title="Notifications">
      <h3>Delivered: {displayedNotifications.length}</h3>
      <ul className="notifications delivered">
        {displayedNotifications.toReversed().map(notification => (
          <NotificationRow key={notification.id} notification={notification} timeZone={timeZone}>
            <div className="row">
              {notification.kind === 'dose' &&
                DOSE_ACTION_IDS.map(actionId => (
                  <button
                    key={actionId}
                    onClick={() => previewDevice.pressNotificationAction(notification.id, actionId)}
                  >
                    {notificationLabels?.actions[actionId]}
                  </button>
                ))}
              <button onClick={() => previewDevice.pressNotification(notification.id)}>Tap</button>
              <button onClick={() => previewDevice.dismissNotification(notification.id)}>
                Swipe away
              </button>
            </div>
          </NotificationRow>
        ))}
      </ul>
      <div className="field">
        <h3>
          Pending: {upcomingNotifications.length} of {MAX_PENDING_NOTIFICATIONS}
        </h3>
        <button
          disabled={!nextNotification}
          onClick={() => nextNotification && previewDevice.setNow(nextNotification.fireAt)}
        >
          Jump to the first
        </button>
      </div>
      <ul className="notifications" tabIndex={0}>
        {upcomingNotifications.map(notification => (
          <NotificationRow key={notification.id} notification={notification} timeZone={timeZone} />
        ))}
      </ul>
    </Section>
  )
}
