import type { LucideIcon } from 'lucide-react-native'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_CHROME_FONT_SCALE, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { Button, type ButtonAction } from './Button'
import { Card } from './Card'
import { EnterTransition } from './EnterTransition'
import { IconButton } from './IconButton'
import { Text, type Tone } from './Text'
import { useAnnouncement } from './useAnnouncement'

// Beside a button, a longer message would be a narrow column, so the button moves below it.
const MAX_INLINE_MESSAGE_LENGTH = 90

export interface BannerProps {
  icon: LucideIcon
  tone: Tone
  title: string
  message: string
  action?: ButtonAction
  isBusy?: boolean
  onDismiss?(): void
}

export function Banner({
  icon: Icon,
  tone,
  title,
  message,
  action,
  isBusy,
  onDismiss,
}: BannerProps): ReactElement {
  const colors = useColors()
  const isLongMessage = message.length > MAX_INLINE_MESSAGE_LENGTH
  useAnnouncement(`${title}. ${message}`)
  return (
    <EnterTransition offsetY={-8} role="alert">
      <Card style={styles.banner}>
        <View style={[styles.content, action && isLongMessage && styles.wideContent]}>
          <Icon color={colors[tone]} size={20} />
          <View style={styles.texts}>
            <Text variant="smallLabel" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {title}
            </Text>
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {message}
            </Text>
          </View>
        </View>
        <View style={styles.actions}>
          {action && <Button {...action} isBusy={isBusy} size="compact" variant="secondary" />}
          {onDismiss && (
            <IconButton color={colors.secondary} icon={X} label="Dismiss" onPress={onDismiss} />
          )}
        </View>
      </Card>
    </EnterTransition>
  )
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'flex-end',
    padding: 10,
    paddingLeft: 14,
  },
  content: {
    alignItems: 'center',
    flexBasis: 190,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 12,
    minHeight: 44,
  },
  wideContent: { flexBasis: 420, flexShrink: 1 },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexShrink: 1 },
})
