import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Hand from 'lucide-react-native/icons/hand'
import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, type ButtonAction } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { EnterTransition } from '@/components/ui/EnterTransition'
import { IconTile } from '@/components/ui/IconTile'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/components/ui/useAnnouncement'
import { getTint, MAX_CHROME_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { VOICE_ERRORS, type VoiceErrorReason } from './voiceErrors'

const APPROVAL_TEXT = {
  title: 'A tool needs your approval',
  nextStep: 'Approve or reject it in the chat above. The answer then carries on.',
  canRetry: false,
}

export interface VoiceNoticeProps {
  /** Null while the session waits for a tool approval. */
  errorReason: VoiceErrorReason | null
  question: string
  onRetry(): void
  onOpenAppSettings(): void
  onStop(): void
}

/** A voice state that needs the user on the page, so it sits below the page and covers nothing. */
export function VoiceNotice({
  errorReason,
  question,
  onRetry,
  onOpenAppSettings,
  onStop,
}: VoiceNoticeProps): ReactElement {
  const colors = useColors()
  const { title, nextStep, canRetry } = errorReason ? VOICE_ERRORS[errorReason] : APPROVAL_TEXT
  const isPermissionHint = errorReason === 'permissionDenied'
  const ErrorIcon = isPermissionHint ? MicOff : CircleAlert
  const Icon = errorReason ? ErrorIcon : Hand
  const color = errorReason && !isPermissionHint ? colors.danger : colors.warning
  useAnnouncement(`${title}. ${nextStep}`)

  const actions: ButtonAction[] = []
  if (isPermissionHint) actions.push({ label: 'Open settings', onPress: onOpenAppSettings })
  if (canRetry) actions.push({ label: 'Retry', onPress: onRetry })

  return (
    <EnterTransition offsetY={16} role="alert" style={styles.container}>
      <Card style={styles.card}>
        <View style={styles.message}>
          <IconTile backgroundColor={getTint(color)} size={36}>
            <Icon color={color} size={18} />
          </IconTile>
          <View style={styles.texts}>
            <Text variant="label" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {title}
            </Text>
            <Text
              variant="secondary"
              tone="secondary"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {nextStep}
            </Text>
            {errorReason && question !== '' && (
              <Text
                variant="secondary"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                numberOfLines={2}
                selectable
              >
                {`“${question}”`}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.actions}>
          <Button
            label={errorReason ? 'Close' : 'Stop'}
            onPress={onStop}
            size="compact"
            variant="secondary"
          />
          {actions.map((action) => (
            <Button key={action.label} {...action} size="compact" />
          ))}
        </View>
      </Card>
    </EnterTransition>
  )
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.sm,
    paddingBottom: 0,
    width: '100%',
  },
  card: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'flex-end',
    padding: 12,
  },
  message: { flexBasis: 270, flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 12 },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
})
