import { memo, type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { Page } from '@/features/pages/page'
import { usePages } from '@/features/pages/pages'
import { useProfiles } from '@/features/profiles/profiles'
import { useServices } from '@/services/services'

// The options are read once: a web view keeps them until its key changes.
const PageWebView = memo(function PageWebView({ page }: { page: Page }): ReactElement {
  const { WebView } = useServices()
  const { attachView, getWebViewOptions } = page
  const [options] = useState(getWebViewOptions)
  return <WebView ref={attachView} {...options} />
})

function PageLayer({ page, isActive }: { page: Page; isActive: boolean }): ReactElement | null {
  const host = useStore(page.store, (state) => state.host)
  const webViewVersion = useStore(page.store, (state) => state.webViewVersion)
  if (host !== 'view') return null

  // `display: none` and `zIndex` would both take the native view out of its window.
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}
    >
      <PageWebView key={webViewVersion} page={page} />
    </View>
  )
}

/** The web views of all open pages. Only the active one is visible, so a switch loads nothing. */
export function PageStack(): ReactElement {
  const openPages = useStore(usePages().store, (state) => state.openPages)
  const activeProfileId = useStore(useProfiles().store, (state) => state.activeProfileId)
  return (
    <>
      {openPages.map((page) => (
        <PageLayer key={page.id} isActive={page.profileId === activeProfileId} page={page} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  inactive: { opacity: 0, pointerEvents: 'none' },
})
