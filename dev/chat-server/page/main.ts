import type { StartupConfig } from '../apiTypes'

import { hasAccessToken, refreshAccessToken, sendXhr, setAccessToken } from './api'
import {
  createEnrollmentView,
  createForgotPasswordView,
  createRegistrationView,
  createResetPasswordView,
} from './auth/accountViews'
import { createAuthLayout } from './auth/authForm'
import { createLoginView } from './auth/loginView'
import { createTotpView } from './auth/totpView'
import { createChatView } from './chat/chatView'
import { createElement } from './dom'
import {
  buildLoginPath,
  getPostLoginPath,
  getQueryParameter,
  getRoutePath,
  replaceRoute,
  ROUTE_CHANGE_EVENT,
} from './navigation'

const OAUTH_WINDOW_CLOSE_DELAY_MS = 3000

/** Returns the route's view, or the path to redirect to. `signal` aborts when the view is left. */
function resolveRoute(config: StartupConfig, signal: AbortSignal): HTMLElement | string {
  const path = getRoutePath()
  switch (path) {
    case 'login':
      return hasAccessToken() ? getPostLoginPath() : createLoginView(config, signal)
    case 'login/2fa':
      return createTotpView()
    case 'login/2fa/setup':
      return createEnrollmentView()
    case 'register':
      return createRegistrationView()
    case 'forgot-password':
      return createForgotPasswordView()
    case 'reset-password':
      return createResetPasswordView()
    case 'oauth/success':
      return createOauthSuccessView()
    case 'oauth/error':
      return `login?redirect=false&error=${getQueryParameter('error')}`
  }

  if (!path.startsWith('c/')) return 'c/new'
  if (!hasAccessToken()) return buildLoginPath()
  return createChatView(path === 'c/new' ? null : path.slice('c/'.length), signal)
}

function createOauthSuccessView(): HTMLElement {
  setTimeout(() => window.close(), OAUTH_WINDOW_CLOSE_DELAY_MS)
  const hint = createElement('p', {}, 'This window closes in a moment.')
  return createAuthLayout('Authorization successful', hint)
}

function followColorScheme(): void {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)')
  const applyColorScheme = (): void => {
    document.documentElement.className = darkQuery.matches ? 'dark' : 'light'
  }
  darkQuery.addEventListener('change', applyColorScheme)
  applyColorScheme()
}

async function startPage(root: Element): Promise<void> {
  const { body: config, errorMessage } = await sendXhr<StartupConfig>('GET', 'api/config')
  if (!config) return root.replaceChildren(createAuthLayout(errorMessage))
  if (!getRoutePath().startsWith('oauth/')) await refreshAccessToken()

  let viewController = new AbortController()
  const renderRoute = (): void => {
    viewController.abort()
    viewController = new AbortController()
    const result = resolveRoute(config, viewController.signal)
    if (typeof result === 'string') replaceRoute(result)
    else root.replaceChildren(result)
  }
  window.addEventListener('popstate', renderRoute)
  window.addEventListener(ROUTE_CHANGE_EVENT, renderRoute)
  renderRoute()
}

// LibreChat adopts a token that another script has refreshed.
window.addEventListener('tokenUpdated', (event) => {
  setAccessToken((event as CustomEvent<string>).detail)
})
followColorScheme()
void startPage(document.getElementById('root') ?? document.body)
