import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react'
import { Pressable, StyleSheet, type TextInput, type TextInputProps } from 'react-native'
import { Text } from '../primitives/Text'
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame'
import { ThemedInput } from './ThemedInput'

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>
  value: string
  onChangeText: (text: string) => void
  /** An `IconButton` inside the field. */
  trailing?: ReactNode
}

export function TextField({
  ref,
  label,
  hint,
  error,
  style,
  trailing,
  placeholder,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles()
  const inputRef = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)
  const isLabelRaised = isFocused || !!inputProps.value
  const labelColor = isFocused ? 'primary' : 'secondary'
  useImperativeHandle(ref, () => inputRef.current!, [])

  return (
    <FieldFrame hint={hint} error={error} isFocused={isFocused} style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={fieldStyles.body}
      >
        <Text
          aria-hidden
          variant={isLabelRaised ? 'caption' : 'body'}
          color={error ? 'danger' : labelColor}
        >
          {label}
        </Text>
        <ThemedInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={isFocused ? placeholder : undefined}
          onFocus={event => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={inputProps.multiline ? styles.multiline : !isLabelRaised && styles.overLabel}
        />
      </Pressable>
      {trailing}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  multiline: { minHeight: 66, textAlignVertical: 'top' },
  overLabel: { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%' },
})
