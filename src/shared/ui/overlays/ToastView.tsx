import { useCallback, useEffect } from 'react'
import { Pressable, View } from 'react-native'
import { useServices, useStoreState } from '@/shared/services'
import { createStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE } from '@/shared/theme'
import { FLOATING_BUTTON_SIZE } from '../controls/IconButton'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'
import { toastStore } from './toastStore'

const SHORT_DURATION_MS = 4000
const LONG_DURATION_MS = 8000

export function ToastView() {
  const styles = useStyles()
  const store = useServices().stores.getStore(toastStore)
  const { toast } = useStoreState(toastStore)
  const hideToast = useCallback(() => store.setState({ toast: null }), [store])

  useEffect(() => {
    if (!toast) return
    const isLong = toast.action || toast.message || toast.isError
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast, hideToast])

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
          style={styles.action}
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
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}))
