import type { ReactNode } from 'react'
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native'

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode
}

/**
 * Scales text as the phone's text size setting does. react-native-web has no such setting, so
 * this wraps its two text components, for the gallery alone.
 */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) return
  Dimensions.get('window').fontScale = fontScale

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref)
  }
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  // The stack header's title is the only level 1 heading, and native headers do not scale it.
  if (props.allowFontScaling === false || 'aria-level' in props) return props

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity)
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style)
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ],
  }
}
