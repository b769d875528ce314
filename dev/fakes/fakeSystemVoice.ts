import type { SystemSpeechOptions, SystemVoice, Voice } from '@/services/audio'

import { finishCurrentPlayback, type Playback, type PlaybackMode, startPlayback } from './playback'

const DEFAULT_VOICES: Voice[] = [
  { id: 'ava', name: 'Ava', language: 'en-US', isEnhanced: true, requiresNetwork: false },
  { id: 'tom', name: 'Tom', language: 'en-US', isEnhanced: false, requiresNetwork: false },
  { id: 'daniel', name: 'Daniel', language: 'en-GB', isEnhanced: false, requiresNetwork: false },
  { id: 'anna', name: 'Anna', language: 'de-DE', isEnhanced: false, requiresNetwork: false },
]

export interface FakeSystemVoice extends SystemVoice {
  mode: PlaybackMode
  voices: Voice[]
  utterances: (Playback & { text: string; options: SystemSpeechOptions })[]
  /** The text of every utterance that was started, in order. */
  spokenTexts: string[]
  finishUtterance(): void
}

export function createFakeSystemVoice(): FakeSystemVoice {
  const systemVoice: FakeSystemVoice = {
    mode: 'auto',
    voices: [...DEFAULT_VOICES],
    utterances: [],
    spokenTexts: [],
    finishUtterance: () => finishCurrentPlayback(systemVoice.utterances),
    listVoices: async () => systemVoice.voices,
    speak(text, options, signal) {
      const utterance = startPlayback({ text, options }, systemVoice.mode, signal)
      systemVoice.utterances.push(utterance)
      systemVoice.spokenTexts.push(text)
      return utterance.whenEnded
    },
  }
  return systemVoice
}
