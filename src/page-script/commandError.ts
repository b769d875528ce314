import type { CommandFailureReason } from './protocol'

export class CommandError extends Error {
  constructor(readonly reason: CommandFailureReason) {
    super(`page command failed with reason ${reason}`)
  }
}
