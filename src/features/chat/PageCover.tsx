import Car from 'lucide-react-native/icons/car'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { MessageView } from '@/components/ui/MessageView'
import { Text } from '@/components/ui/Text'
import { getFailureMessage } from '@/features/pages/failureMessages'
import type { PageState } from '@/features/pages/pageState'
import type { Profile } from '@/features/profiles/profile'
import { ProfileAvatar } from '@/features/profiles/ProfileAvatar'
import { isSameOrigin } from '@/lib/urls'
import { SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import type { ChatActions } from './chatBanner'
import { isPageBlocked } from './pageStatus'

interface PageCoverProps {
  profile: Profile
  page: PageState
  actions: ChatActions
}

function CoverContent({ profile, page, actions }: PageCoverProps): ReactElement {
  const colors = useColors()

  if (page.host === 'windowless') {
    return (
      <MessageView
        icon={Car}
        tone="secondary"
        title="Talking in the car"
        message="This page opens when the conversation ends."
      />
    )
  }

  if (page.failure) {
    const isOnServer = isSameOrigin(page.failure.url, profile.url)
    return (
      <MessageView
        {...getFailureMessage(page.failure)}
        isBusy={page.isRetrying}
        primaryAction={
          isOnServer
            ? { label: 'Retry', onPress: actions.onReload }
            : { label: 'Back to your server', onPress: actions.onLoadServer }
        }
        secondaryAction={{ label: 'Edit profile', onPress: actions.onEditProfile }}
      />
    )
  }

  return (
    <View style={styles.loading}>
      <ProfileAvatar profile={profile} size={56} />
      <Text variant="secondary" tone="secondary" style={styles.loadingText}>
        {`Opening ${profile.name}…`}
      </Text>
      <ActivityIndicator color={colors.tertiary} />
    </View>
  )
}

export function isPageCovered(page: PageState): boolean {
  return page.host === 'windowless' || !page.hasContent || isPageBlocked(page)
}

/** What stands in for the page while it has nothing to show, or must not be shown. */
export function PageCover(props: PageCoverProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: useColors().surface }]}>
      <CoverContent {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  loading: {
    alignItems: 'center',
    flex: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  loadingText: { textAlign: 'center' },
})
