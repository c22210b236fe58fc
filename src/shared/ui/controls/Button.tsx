import { createContext, use, type PropsWithChildren } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { createStyles, MAX_FONT_SCALE, MIN_TOUCH_SIZE, type ForegroundColor } from '@/shared/theme'
import { Decoration } from '../primitives/Decoration'
import { Row } from '../primitives/Flex'
import { Icon, type IconName } from '../primitives/Icon'
import { Spinner } from '../primitives/Spinner'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  text: 'primary',
  danger: 'onPrimary',
  dangerOutline: 'danger',
} satisfies Record<string, ForegroundColor>

export type ButtonVariant = keyof typeof LABEL_COLORS

export interface LabelledAction {
  label: string
  onPress: () => void
}

interface ButtonProps extends LabelledAction {
  variant?: ButtonVariant
  icon?: IconName
  isLoading?: boolean
  isDisabled?: boolean
  /** Tells apart buttons that share a label. It must contain the label. */
  'aria-label'?: string
  style?: StyleProp<ViewStyle>
}

const IsInButtonRowContext = createContext(false)

export const MaxLabelFontScaleContext = createContext(MAX_FONT_SCALE)

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles()
  const isInButtonRow = use(IsInButtonRowContext)
  const color = LABEL_COLORS[variant]
  return (
    <Touchable
      {...props}
      aria-label={props['aria-label'] ?? label}
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, styles[variant], isInButtonRow && styles.growing, style]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && (
          <Decoration>
            <Icon name={icon} size={20} color={color} />
          </Decoration>
        )}
        <Text
          variant={variant === 'text' && !isInButtonRow ? 'detailStrong' : 'bodyStrong'}
          color={color}
          isCentered
          maxFontSizeMultiplier={use(MaxLabelFontScaleContext)}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <View style={styles.spinner}>
          <Spinner color={color} />
        </View>
      )}
    </Touchable>
  )
}

/** Its buttons share the width, and move to further lines when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <Row isWrapping align="stretch">
      <IsInButtonRowContext value>{children}</IsInButtonRowContext>
    </Row>
  )
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  button: {
    minHeight: 48,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  growing: { flexGrow: 1, minWidth: '30%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, justifyContent: 'center' },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.surface },
  text: { minHeight: MIN_TOUCH_SIZE },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.surface },
}))
