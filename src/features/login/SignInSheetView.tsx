import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Footnote } from '@/components/ui/Footnote'
import { MessageView } from '@/components/ui/MessageView'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useKeyboardInset } from '@/components/ui/useKeyboardInset'
import { getFailureMessage } from '@/features/pages/failureMessages'
import { LoadProgressBar } from '@/features/pages/LoadProgressBar'
import type { LoadState } from '@/features/pages/loadState'
import { getHost } from '@/lib/urls'
import { RADIUS, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

export const PASSKEY_HINT = 'Passkeys don’t work inside Earshot. Choose a password or a code.'

interface SignInSheetViewProps {
  state: LoadState
  onRetry(): void
  onClose(): void
  /** The web view. */
  children: ReactNode
}

export function SignInSheetView({
  state,
  onRetry,
  onClose,
  children,
}: SignInSheetViewProps): ReactElement {
  const colors = useColors()
  const { bottom, left, right } = useSafeAreaInsets()
  const keyboardInset = useKeyboardInset()
  const { url, progress, hasContent, failure } = state
  const isBlocked = failure !== null && failure.reason !== 'httpError'
  const retryAction = { label: 'Retry', onPress: onRetry }
  const closeAction = { label: 'Back to the chat', onPress: onClose }
  const paddingBottom = keyboardInset || Math.max(bottom, SPACING.sm)
  const canRetry = failure?.reason !== 'webViewRefused'

  return (
    <View style={[styles.sheet, { paddingBottom, paddingLeft: left, paddingRight: right }]}>
      <ScreenHeader title={getHost(url)} onClose={onClose} />
      <View style={[styles.page, { backgroundColor: colors.surface }]}>
        {children}
        {(isBlocked || !hasContent) && (
          <View style={[styles.cover, { backgroundColor: colors.surface }]}>
            {failure ? (
              <MessageView
                {...getFailureMessage(failure)}
                primaryAction={canRetry ? retryAction : closeAction}
                secondaryAction={canRetry ? closeAction : undefined}
              />
            ) : (
              <ActivityIndicator color={colors.tertiary} />
            )}
          </View>
        )}
        {progress !== null && <LoadProgressBar color={colors.primary} progress={progress} />}
      </View>
      {!isBlocked && keyboardInset === 0 && (
        <Footnote text={failure ? getFailureMessage(failure).message : PASSKEY_HINT} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  sheet: { flex: 1, gap: SPACING.sm },
  page: { borderCurve: 'continuous', borderRadius: RADIUS.md, flex: 1, overflow: 'hidden' },
  cover: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
})
