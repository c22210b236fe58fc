import type { Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { createStyles, MAX_FONT_SCALE, TYPOGRAPHY, useTheme } from '@/shared/theme'

export function ThemedInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors } = useTheme()
  return (
    <TextInput
      autoComplete="off"
      // Autocorrection would turn a medicine's name into another word.
      autoCorrect={false}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      {...props}
      style={[useStyles().input, style]}
    />
  )
}

const useStyles = createStyles(({ colors }) => {
  // `lineHeight` shifts the text of a single-line input on iOS.
  const { lineHeight, ...font } = TYPOGRAPHY.body
  return { input: { ...font, minHeight: lineHeight, padding: 0, color: colors.text } }
})
