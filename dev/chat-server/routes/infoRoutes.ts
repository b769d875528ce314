import type { StartupConfig } from '../apiTypes'
import { sendJson, sendText } from '../httpUtils'
import { getPublicUrl, requireLogin, type Routes } from '../router'

export const infoRoutes: Routes = {
  'GET health': ({ response }) => sendText(response, 200, 'OK'),

  'GET api/config': (exchange) => {
    const { openidAutoRedirect, turnstile } = exchange.context.settings
    const config: StartupConfig = {
      appTitle: 'Home Chat',
      serverDomain: getPublicUrl(exchange),
      emailLoginEnabled: true,
      registrationEnabled: true,
      openidLoginEnabled: true,
      openidAutoRedirect,
      turnstile: turnstile === 'off' ? undefined : { siteKey: 'test-site-key' },
    }
    sendJson(exchange.response, 200, config)
  },

  // Replaces the Turnstile widget's own requests; LibreChat has no such route.
  'GET api/turnstile': ({ response, context }) =>
    sendJson(response, 200, { isSolved: context.settings.turnstile !== 'pending' }),

  'GET api/user/terms': requireLogin(({ response, context }) =>
    sendJson(response, 200, { termsAccepted: context.settings.termsAccepted }),
  ),

  'POST api/user/terms/accept': requireLogin(({ response, context }) => {
    context.settings.termsAccepted = true
    sendJson(response, 200, { message: 'Terms accepted' })
  }),

  'GET api/prompts/all': requireLogin(({ response, context }, login) => {
    const { savedPrompts } = context.settings
    if (savedPrompts === 'forbidden') return sendJson(response, 403, { message: 'Forbidden' })
    const promptGroups = savedPrompts.map(({ name, text }, index) => ({
      _id: String(index + 1).padStart(24, '0'),
      name,
      oneliner: '',
      category: '',
      authorName: login.name,
      productionPrompt: { prompt: text },
    }))
    sendJson(response, 200, promptGroups)
  }),

  'POST api/files/images': requireLogin(({ request, response }) => {
    request.resume().on('end', () => sendJson(response, 200, { message: 'File uploaded' }))
  }),
}
