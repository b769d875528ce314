import { useEffect, useState } from 'react'

import { listVoicesForLanguage } from '@/features/speech/systemVoices'
import { logError } from '@/lib/logError'
import type { Voice } from '@/services/audio'
import { type Services, useServices } from '@/services/services'

import { useVoiceLanguage } from './useVoiceLanguage'

type SpeechQuery<Result> = (services: Services, language: string) => Promise<Result>

/**
 * Null until `query` resolves. It runs again when the voice language changes, and on a return from
 * the phone's settings, where voices and languages are installed.
 */
function useSpeechQuery<Result>(query: SpeechQuery<Result>): Result | null {
  const services = useServices()
  const language = useVoiceLanguage()
  const [result, setResult] = useState<Result | null>(null)

  useEffect(() => {
    let isCurrent = true
    function runQuery(): void {
      query(services, language).then((nextResult) => isCurrent && setResult(nextResult), logError)
    }
    runQuery()
    const unsubscribe = services.system.subscribeForeground((isForeground) => {
      if (isForeground) runQuery()
    })
    return () => {
      isCurrent = false
      unsubscribe()
    }
  }, [query, services, language])

  return result
}

function listOrEmpty<Item>(items: Promise<Item[]>): Promise<Item[]> {
  return items.catch((error: unknown) => {
    logError(error)
    return []
  })
}

const queryVoices: SpeechQuery<Voice[]> = async ({ systemVoice }, language) =>
  listVoicesForLanguage(await listOrEmpty(systemVoice.listVoices()), language)

const queryLanguages: SpeechQuery<string[]> = async ({ recognizer, systemVoice }) => {
  const languages = await listOrEmpty(recognizer.listLanguages())
  if (languages.length > 0) return languages
  // Before Android 13 the recognizer cannot list its languages.
  const voices = await listOrEmpty(systemVoice.listVoices())
  return voices.map((voice) => voice.language)
}

const queryOnDeviceSupport: SpeechQuery<boolean> = ({ recognizer }, language) =>
  recognizer.supportsOnDevice(language)

/** The system voices for the voice language, best first. */
export function useVoices(): Voice[] | null {
  return useSpeechQuery(queryVoices)
}

export function useLanguages(): string[] | null {
  return useSpeechQuery(queryLanguages)
}

export function useSupportsOnDeviceRecognition(): boolean | null {
  return useSpeechQuery(queryOnDeviceSupport)
}
