import type { Voice } from '@/services/audio'

import { selectVoice } from './systemVoices'

function createVoice(id: string, language: string, changes: Partial<Voice> = {}): Voice {
  return { id, name: id, language, isEnhanced: false, requiresNetwork: false, ...changes }
}

const VOICES = [
  createVoice('network', 'en-US', { isEnhanced: true, requiresNetwork: true }),
  createVoice('british', 'en-GB'),
  createVoice('basic', 'en-US'),
  createVoice('enhanced', 'en-US', { isEnhanced: true }),
  createVoice('german', 'de-DE'),
  createVoice('french', 'fr-FR', { requiresNetwork: true }),
]

it.each([
  ['prefers an enhanced offline voice', 'en-US', null, 'enhanced'],
  ['prefers the same region', 'en-GB', null, 'british'],
  ['falls back to another region', 'de-AT', null, 'german'],
  ['never selects a network voice automatically', 'fr-FR', null, undefined],
  ['keeps a chosen network voice', 'en-US', 'network', 'network'],
  ['replaces a chosen voice that was uninstalled', 'en-US', 'removed', 'enhanced'],
  ['replaces a chosen voice of another language', 'de-DE', 'basic', 'german'],
])('%s', (_title, language, chosenVoiceId, expectedVoiceId) => {
  expect(selectVoice(VOICES, language, chosenVoiceId)?.id).toBe(expectedVoiceId)
})
