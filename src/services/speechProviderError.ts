export type SpeechProviderErrorReason =
  | 'unauthorized'
  | 'notFound'
  /** The provider refused the model, the voice or the speed. */
  | 'badRequest'
  | 'rateLimited'
  | 'serverError'
  | 'unreachable'
  | 'notAudio'
  | 'timeout'

export class SpeechProviderError extends Error {
  constructor(readonly reason: SpeechProviderErrorReason) {
    super(`speech provider request failed with reason ${reason}`)
  }
}
