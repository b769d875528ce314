import { Redirect, useNavigation } from 'expo-router'
import { type ReactElement, useEffect, useState } from 'react'
import { useStore } from 'zustand'

import type { SignInWindow } from '@/features/pages/linkRouter'
import { usePages } from '@/features/pages/pages'
import { useServices } from '@/services/services'

import { createSignInFlow } from './signInFlow'
import { SignInSheetView } from './SignInSheetView'

interface SignInAttemptProps {
  signInWindow: SignInWindow
  onRetry(): void
}

function SignInAttempt({ signInWindow, onRetry }: SignInAttemptProps): ReactElement {
  const { WebView } = useServices()
  const { linkRouter } = usePages()
  const navigation = useNavigation()
  const [flow] = useState(() => createSignInFlow(signInWindow, linkRouter))
  const state = useStore(flow.store)

  useEffect(() => {
    if (state.hasReturned) navigation.goBack()
  }, [state.hasReturned, navigation])

  return (
    <SignInSheetView state={state} onClose={() => navigation.goBack()} onRetry={onRetry}>
      <WebView ref={null} {...flow.webViewOptions} />
    </SignInSheetView>
  )
}

/** The URL comes from the link router, never from the route, so no outside link can choose it. */
export function SignInSheetScreen(): ReactElement {
  const { linkRouter } = usePages()
  const signInWindow = useStore(linkRouter.store, (state) => state.signInWindow)
  const [retryCount, setRetryCount] = useState(0)

  useEffect(() => linkRouter.closeSignInWindow, [linkRouter])

  if (!signInWindow) return <Redirect href="/" />
  return (
    <SignInAttempt
      key={`${retryCount} ${signInWindow.url}`}
      signInWindow={signInWindow}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  )
}
