import { type ErrorBoundaryProps, router } from 'expo-router'
import Link2Off from 'lucide-react-native/icons/link-2-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { MessageView } from '@/components/ui/MessageView'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useColors } from '@/theme/useColors'

import { AppShell } from './AppShell'

export function NotFoundScreen(): ReactElement {
  return (
    <>
      <ScreenHeader title="Earshot" />
      <MessageView
        icon={Link2Off}
        tone="secondary"
        title="That link leads nowhere"
        message="Check the shortcut that opened it. Each profile’s own link is in its editor."
        primaryAction={{ label: 'Back to the chat', onPress: () => router.dismissTo('/') }}
      />
    </>
  )
}

/** Replaces the whole navigator after a render error. */
export function ErrorScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  const colors = useColors()
  return (
    <AppShell>
      <SafeAreaView style={[styles.screen, { backgroundColor: colors.chrome }]}>
        <MessageView
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          message="This screen stopped working. Your profiles and chats are unchanged."
          primaryAction={{ label: 'Try again', onPress: () => void retry() }}
        />
      </SafeAreaView>
    </AppShell>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
