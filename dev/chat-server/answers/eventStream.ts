import type { ServerResponse } from 'node:http'
// Imported, because a test's fake timers replace the globals.
import { clearInterval, setInterval, setTimeout } from 'node:timers'

/** Chromium reports XHR progress at most every 50 ms, and discards unread text on a reset. */
const RESET_DELAY_MS = 100

/** One server-sent event connection. */
export class EventStream {
  private isOpen = true

  constructor(
    private readonly response: ServerResponse,
    keepaliveIntervalMs: number,
  ) {
    response.writeHead(200, { 'Content-Type': 'text/event-stream' }).flushHeaders()
    const keepaliveTimer = setInterval(() => this.writeRaw(':\n\n'), keepaliveIntervalMs)
    response.on('close', () => {
      this.isOpen = false
      clearInterval(keepaliveTimer)
    })
  }

  writeFrame(frame: object): void {
    this.writeRaw(`event: message\ndata: ${JSON.stringify(frame)}\n\n`)
  }

  writeRaw(text: string): void {
    if (this.isOpen) this.response.write(text)
  }

  end(): void {
    if (this.isOpen) this.response.end()
    this.isOpen = false
  }

  reset(): void {
    this.isOpen = false
    setTimeout(() => this.response.destroy(), RESET_DELAY_MS).unref()
  }
}
