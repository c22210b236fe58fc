import { ActivityIndicator, View } from 'react-native'
import { useTheme, type ForegroundColor } from '@/shared/theme'

interface SpinnerProps {
  color?: ForegroundColor
  size?: 'small' | 'large'
}

/** Hidden from screen readers: the text or control around it says what is pending. */
export function Spinner({ color = 'primary', size }: SpinnerProps) {
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={useTheme().colors[color]} />
    </View>
  )
}
