import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { getTint, MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { Button, type ButtonAction } from './Button'
import { IconTile } from './IconTile'
import { Text, type Tone } from './Text'
import { useAnnouncement } from './useAnnouncement'
import { useIsShortWindow } from './useIsShortWindow'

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
  const isShortWindow = useIsShortWindow()
  useAnnouncement(title)
  return (
    <ScrollView contentContainerStyle={[styles.content, isShortWindow && styles.wideContent]}>
      <View style={[styles.column, isShortWindow && styles.row]}>
        <IconTile backgroundColor={getTint(color)} size={48}>
          <Icon color={color} size={24} />
        </IconTile>
        <View style={[styles.column, isShortWindow && styles.fill]}>
          <View style={styles.group}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="secondary">{message}</Text>
          </View>
          {primaryAction && (
            <View style={[styles.group, isShortWindow && styles.actionRow]}>
              <Button {...primaryAction} isBusy={isBusy} />
              {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
            </View>
          )}
        </View>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: 440,
    padding: SPACING.lg,
    width: '100%',
  },
  wideContent: { maxWidth: MAX_CONTENT_WIDTH + 2 * SPACING.lg },
  column: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  group: { gap: SPACING.sm },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap' },
})
