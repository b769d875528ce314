import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication'

import type { Biometrics } from '../system'

// A lockout is not among these: it passes, and the phone's passcode still works.
const UNAVAILABLE_ERRORS = ['not_enrolled', 'not_available', 'passcode_not_set']

export function createBiometrics(): Biometrics {
  return {
    isEnrolled: isEnrolledAsync,
    async authenticate(promptMessage) {
      const result = await authenticateAsync({ promptMessage })
      if (result.success) return 'succeeded'
      return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'cancelled'
    },
  }
}
