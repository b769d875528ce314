import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'

import { logError } from '@/lib/logError'

import { voiceSessionModule } from '../../../modules/voice-session'
import type { RecognitionOptions } from '../audio'

/** Languages whose main region code differs from the language code, unlike de-DE or fr-FR. */
const DEFAULT_REGIONS: Record<string, string> = { en: 'US', pt: 'BR', zh: 'CN' }

/** Android's recognizer names Mandarin `cmn`; the phone's settings name it `zh`. */
function parseLocale(tag: string): { language: string; region: string | undefined } {
  const [language = '', ...subtags] = tag.replace(/^cmn\b/, 'zh').split(/[-_]/)
  return { language, region: subtags.find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag)) }
}

/** A phone's tag may combine any language and region (en-DE); a recognizer knows few of them. */
function findClosestLocale(tag: string, locales: string[]): string | null {
  const { language, region } = parseLocale(tag)
  const defaultRegion = DEFAULT_REGIONS[language] ?? language.toUpperCase()
  const candidates = locales.filter((locale) => parseLocale(locale).language === language)
  return (
    candidates.find((locale) => locale === tag) ??
    candidates.find((locale) => parseLocale(locale).region === region) ??
    candidates.find((locale) => parseLocale(locale).region === defaultRegion) ??
    candidates[0] ??
    null
  )
}

/** Both lists are empty before Android 13, and where the recognition service refuses the query. */
export async function listLocales(): Promise<{ locales: string[]; installedLocales: string[] }> {
  try {
    return await ExpoSpeechRecognitionModule.getSupportedLocales({})
  } catch (error) {
    logError(error)
    return { locales: [], installedLocales: [] }
  }
}

/** Returns the recognizer's locale for `language`, or null if it has none that fits `isOnDevice`. */
export async function resolveLocale(options: RecognitionOptions): Promise<string | null> {
  const { language, isOnDevice } = options
  if (Platform.OS === 'android') {
    // The list covers only the on-device service; the network service accepts any tag.
    if (!isOnDevice) return language
    return findClosestLocale(language, (await listLocales()).installedLocales)
  }

  const locale = findClosestLocale(language, (await listLocales()).locales)
  if (locale === null || !isOnDevice) return locale
  // The library would send audio to Apple, without notice, for a locale that has no local model.
  return (await voiceSessionModule.supportsOnDeviceRecognition(locale)) ? locale : null
}
