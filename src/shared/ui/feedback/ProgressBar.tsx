import { clamp } from 'es-toolkit'
import { View } from 'react-native'
import { createStyles } from '@/shared/theme'

interface ProgressBarProps {
  /** The accessible name; it is not displayed. */
  label: string
  /** From 0 to 1. */
  fraction: number
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const styles = useStyles()
  const percent = Math.round(clamp(fraction, 0, 1) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radius.round, backgroundColor: colors.primary },
}))
