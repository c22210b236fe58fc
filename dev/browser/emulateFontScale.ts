import type { ReactNode } from 'react'
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native'

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode
}

function scaleFont(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {}
  if (!fontSize || props.allowFontScaling === false) return props
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity)
  const font = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }
  return { ...props, style: [props.style, font] }
}

/** Applies the phone's text size setting, which react-native-web fixes at 1. Call it once. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) return
  const publishFontScale = () => Object.assign(Dimensions.get('window'), { fontScale })
  publishFontScale()
  Dimensions.addEventListener('change', publishFontScale)

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component
    component.render = (props, ref) => render(scaleFont(props, fontScale), ref)
  }
}
