import { Pressable, View } from 'react-native'
import { createStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE } from '@/shared/theme'
import { FLOATING_BUTTON_SIZE } from '../controls/IconButton'
import { useDebouncedValue } from '../hooks/useDebouncedValue'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'
import { useCurrentToast } from './toastStore'

/** The action can appear under the finger, where the second half of a double tap would run it. */
const ACTION_DELAY_MS = 500

export function ToastView() {
  const styles = useStyles()
  const { toast, hideToast } = useCurrentToast()
  const isActionEnabled = useDebouncedValue(toast, ACTION_DELAY_MS) === toast

  if (!toast) return null
  const { title, message, action, isError } = toast
  const color = isError ? 'onPrimary' : 'onInverse'
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
      <Pressable accessible={false} tabIndex={-1} onPress={hideToast} style={styles.texts}>
        <Text variant="detailStrong" color={color}>
          {title}
        </Text>
        {!!message && (
          <Text variant="detail" color={color}>
            {message}
          </Text>
        )}
      </Pressable>
      {action && (
        <Touchable
          onPress={() => {
            hideToast()
            action.onPress()
          }}
          style={[styles.action, !isActionEnabled && styles.inert]}
        >
          <Text variant="detailStrong" color={isError ? color : 'inversePrimary'}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  error: { backgroundColor: colors.danger },
  texts: {
    flexGrow: 1,
    flexBasis: '65%',
    minHeight: FLOATING_BUTTON_SIZE,
    justifyContent: 'center',
    padding: spacing.sm,
  },
  inert: { pointerEvents: 'none' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}))
