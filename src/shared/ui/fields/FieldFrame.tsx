import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { createStyles } from '@/shared/theme'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { Column } from '../primitives/Flex'
import { Text } from '../primitives/Text'

const VERTICAL_PADDING = 6

export interface FieldProps {
  label: string
  /** Shown under the field while it has no error. */
  hint?: string
  error?: string
  style?: StyleProp<ViewStyle>
}

interface FieldFrameProps extends Omit<FieldProps, 'label'> {
  isFocused?: boolean
  children: ReactNode
}

export function FieldFrame({ hint, error, isFocused, style, children }: FieldFrameProps) {
  const styles = useFieldStyles()
  return (
    <Column gap="xs" style={style}>
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {children}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  )
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Text role="alert" variant="detail" color="danger">
      {message}
    </Text>
  )
}

export const useFieldStyles = createStyles(({ colors, spacing, radius, fontScale }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  body: {
    flex: 1,
    // Room for a raised label and one line, so that focus does not move the controls below.
    minHeight: 40 * fontScale + 2 * VERTICAL_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: VERTICAL_PADDING,
  },
}))
