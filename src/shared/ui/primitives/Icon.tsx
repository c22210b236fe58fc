import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import { useTheme, type ForegroundColor } from '@/shared/theme'

export type IconName = MaterialDesignIconsIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ForegroundColor
}

/** Hidden from screen readers: the text or control around an icon carries its meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const { colors } = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />
}
