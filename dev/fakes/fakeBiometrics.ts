import type { Biometrics } from '@/services/system'

type AuthenticationResult = Awaited<ReturnType<Biometrics['authenticate']>>

export interface FakeBiometrics extends Biometrics {
  hasEnrollment: boolean
  /** With `manual`, a prompt stays open until `answerPrompt`. */
  result: AuthenticationResult | 'manual'
  promptMessages: string[]
  /** Answers the oldest open prompt. */
  answerPrompt(result: AuthenticationResult): void
}

export function createFakeBiometrics(): FakeBiometrics {
  const openPrompts: ((result: AuthenticationResult) => void)[] = []

  const biometrics: FakeBiometrics = {
    hasEnrollment: true,
    result: 'succeeded',
    promptMessages: [],
    answerPrompt(result) {
      const resolvePrompt = openPrompts.shift()
      if (!resolvePrompt) throw new Error('answerPrompt was called with no open prompt')
      resolvePrompt(result)
    },
    isEnrolled: async () => biometrics.hasEnrollment,
    async authenticate(promptMessage) {
      if (!biometrics.hasEnrollment) return 'unavailable'
      biometrics.promptMessages.push(promptMessage)
      if (biometrics.result !== 'manual') return biometrics.result
      return new Promise((resolve) => openPrompts.push(resolve))
    },
  }
  return biometrics
}
