import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { getTint, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { Button, type ButtonAction } from './Button'
import { IconTile } from './IconTile'
import { Text, type Tone } from './Text'
import { useAnnouncement } from './useAnnouncement'

export interface Message {
  icon: LucideIcon
  tone: Tone
  title: string
  message: string
}

interface MessageViewProps extends Message {
  primaryAction?: ButtonAction
  secondaryAction?: ButtonAction
  isBusy?: boolean
}

/** An empty or error state that fills its parent. */
export function MessageView({
  icon: Icon,
  tone,
  title,
  message,
  primaryAction,
  secondaryAction,
  isBusy,
}: MessageViewProps): ReactElement {
  const color = useColors()[tone]
  useAnnouncement(title)
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconTile backgroundColor={getTint(color)} size={48}>
        <Icon color={color} size={24} />
      </IconTile>
      <View style={styles.group}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="secondary">{message}</Text>
      </View>
      <View style={styles.group}>
        {primaryAction && <Button {...primaryAction} isBusy={isBusy} />}
        {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACING.lg,
    justifyContent: 'center',
    maxWidth: 440,
    padding: SPACING.lg,
    width: '100%',
  },
  group: { gap: SPACING.sm },
})
