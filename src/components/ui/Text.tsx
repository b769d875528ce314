import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { type Colors, TYPOGRAPHY } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

export type Tone = keyof Pick<
  Colors,
  'primary' | 'secondary' | 'tertiary' | 'inverse' | 'success' | 'warning' | 'danger'
>

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY
  tone?: Tone
}

export function Text({
  variant = 'body',
  tone = 'primary',
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors()
  return <NativeText {...props} style={[TYPOGRAPHY[variant], { color: colors[tone] }, style]} />
}
