import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '@/shared/theme'

/** Leaves out the bottom inset, which belongs to the tab bar, the action bar or the content. */
export function useScreenStyle(): ViewStyle {
  const { top, left, right } = useSafeAreaInsets()
  const backgroundColor = useTheme().colors.background
  return { flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor }
}
