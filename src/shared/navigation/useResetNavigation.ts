import { NavigationContainerRefContext } from '@react-navigation/native'
import { use } from 'react'

/**
 * Returns a function that remounts the tabs at Cabinet, which discards the state of every screen.
 * It still works after the calling screen has closed.
 */
export function useResetNavigation(): () => void {
  const container = use(NavigationContainerRefContext)
  return () => container?.reset({ index: 0, routes: [{ name: 'Tabs' }] })
}
