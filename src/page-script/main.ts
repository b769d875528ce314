import type { CommandEnvelope } from './protocol'

declare global {
  interface Window {
    runEarshotCommand?: (envelope: CommandEnvelope) => void
  }
}

export function start(serverPath: string): void {
  console.debug(serverPath)
}
