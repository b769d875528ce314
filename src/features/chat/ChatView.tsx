import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Banner } from '@/components/ui/Banner'
import { LoadProgressBar } from '@/features/pages/LoadProgressBar'
import { useProfileColor } from '@/features/profiles/useProfileColor'
import { getHost } from '@/lib/urls'
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { type ChatActions, type ChatState, getChatBanner } from './chatBanner'
import { isPageCovered, PageCover } from './PageCover'
import { getPageStatus } from './pageStatus'
import { TopStrip } from './TopStrip'

export interface ChatViewProps {
  state: ChatState
  actions: ChatActions
  keyboardInset: number
  webViews: ReactNode
  /** Below the page, and hidden while the keyboard is up. */
  footer: ReactNode
  /** Above everything, from edge to edge. */
  overlay: ReactNode
}

export function ChatView({
  state,
  actions,
  keyboardInset,
  webViews,
  footer,
  overlay,
}: ChatViewProps): ReactElement {
  const { profile, page } = state
  const colors = useColors()
  const accentColor = useProfileColor(profile.color)
  const { top, bottom, left, right } = useSafeAreaInsets()
  const banner = getChatBanner(state, actions)
  const isCovered = isPageCovered(page)
  const paddingBottom = keyboardInset || Math.max(bottom, SPACING.sm)

  return (
    <View style={[styles.fill, { backgroundColor: colors.chrome }]}>
      <View
        style={[
          styles.fill,
          { paddingBottom, paddingLeft: left, paddingRight: right, paddingTop: top },
        ]}
      >
        <TopStrip
          host={getHost(page.url)}
          status={getPageStatus(page, profile.url)}
          onEditProfile={actions.onEditProfile}
          onOpenSettings={actions.onOpenSettings}
          onReload={actions.onReload}
        />
        {banner && (
          <View style={styles.banner}>
            <Banner key={banner.title} {...banner} />
          </View>
        )}
        <View style={[styles.page, { backgroundColor: colors.surface }]}>
          <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
            {webViews}
          </View>
          {isCovered && <PageCover actions={actions} page={page} profile={profile} />}
          {page.progress !== null && page.host === 'view' && (
            <LoadProgressBar color={accentColor} progress={page.progress} />
          )}
        </View>
        {keyboardInset === 0 && footer}
      </View>
      {overlay}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.sm },
  page: {
    borderCurve: 'continuous',
    borderRadius: RADIUS.md,
    boxShadow: SHADOW.card,
    flex: 1,
    overflow: 'hidden',
  },
})
