import { testLogins } from '../testLogins'

import type { ChatServerSettings } from './types'

export const defaultSettings: Readonly<ChatServerSettings> = {
  logins: testLogins,
  availability: 'online',
  loginFailure: null,
  totpFailure: null,
  retryAfterSeconds: 300,
  keepsSessionCookie: true,
  turnstile: 'off',
  requiresTotpEnrollment: false,
  openidAutoRedirect: false,
  termsAccepted: true,
  savedPrompts: [
    { name: 'Morning briefing', text: 'Give me my briefing for {{current_date}}.' },
    { name: 'Fastest route', text: 'What is the fastest route to {{destination}}?' },
    { name: 'Dinner idea', text: 'What can I cook tonight in fifteen minutes?' },
  ],
  tokenIntervalMs: 30,
  keepaliveIntervalMs: 25_000,
  resumeDelaysMs: [1000, 2000, 4000, 8000, 16_000],
}
