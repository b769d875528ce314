/** Logs a failure that needs no action from the user. The log stays on the device. */
export function logError(error: unknown): void {
  console.warn(error)
}
