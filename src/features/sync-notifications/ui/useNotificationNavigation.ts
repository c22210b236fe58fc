import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useServices, useStoreState } from '@/shared/services'
import { listNotifiedOccurrences } from '../model/alert'
import { openedNotificationStore, setOpenedNotification } from '../model/openedNotification'

/** Shows the doses or the item of the notification that opened the app. */
export function useNotificationNavigation(): void {
  const services = useServices()
  const navigation = useNavigation()
  const notification = useStoreState(openedNotificationStore)

  useEffect(() => {
    if (!notification) return
    setOpenedNotification(services, null)
    const occurrences = listNotifiedOccurrences(notification)
    const { itemId } = notification.data

    if (occurrences[0]) {
      const doseTimeIds = occurrences.map(({ doseTimeId }) => doseTimeId)
      const params = { segment: 'today', date: occurrences[0].date, doseTimeIds } as const
      navigation.navigate('Tabs', { screen: 'Reminders', params }, { pop: true })
    } else if (itemId) {
      navigation.navigate('ItemDetail', { itemId })
    } else if (notification.kind === 'expiry') {
      navigation.navigate('Tabs', { screen: 'Cabinet' }, { pop: true })
    }
  }, [navigation, notification, services])
}
