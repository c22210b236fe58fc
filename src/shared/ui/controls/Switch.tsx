import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { createStyles, MIN_TOUCH_SIZE, TRANSITION_MS } from '@/shared/theme'
import { Touchable } from '../primitives/Touchable'

const THUMB_OFFSET = 20

export interface SwitchProps {
  label: string
  value: boolean
  onChange: (value: boolean) => void
}

export function Switch({ label, value, onChange }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={useStyles().touchTarget}
    >
      <SwitchTrack isOn={value} />
    </Touchable>
  )
}

export function SwitchTrack({ isOn }: { isOn: boolean }) {
  const styles = useStyles()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: TRANSITION_MS }) }],
  }))
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  )
}

const useStyles = createStyles(({ colors, radius }) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.surface },
}))
