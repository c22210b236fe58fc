import { ActivityIndicator } from 'react-native'
import { useTheme, type ForegroundColor } from '@/shared/theme'

interface SpinnerProps {
  color?: ForegroundColor
  size?: 'small' | 'large'
}

/** Hidden from screen readers: the text or control around it says what is pending. */
export function Spinner({ color = 'primary', size }: SpinnerProps) {
  return <ActivityIndicator aria-hidden size={size} color={useTheme().colors[color]} />
}
