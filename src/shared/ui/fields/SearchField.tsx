import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { createStyles, MIN_TOUCH_SIZE, useTheme } from '@/shared/theme'
import { IconButton } from '../controls/IconButton'
import { Row } from '../primitives/Flex'
import { Icon } from '../primitives/Icon'
import { ThemedInput } from './ThemedInput'

const MAX_QUERY_LENGTH = 120

interface SearchFieldProps {
  /** The accessible name, and the default placeholder. */
  label: string
  placeholder?: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, placeholder = label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { hasLargeText } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <Row gap="none" style={[styles.field, isFocused && styles.focused]}>
      <Icon name="magnify" size={22} color="secondary" />
      <ThemedInput
        aria-label={label}
        placeholder={hasLargeText ? t('common.search') : placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {!!inputProps.value && (
        <IconButton
          label={t('common.clearSearch')}
          icon="close"
          color="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  )
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  field: {
    paddingLeft: spacing.card,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
}))
