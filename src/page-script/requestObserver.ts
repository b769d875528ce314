import { createEmitter } from '@/lib/emitter'
import { isGatewayError } from '@/lib/httpStatus'
import { logError } from '@/lib/logError'

import { createDeferred } from './deferred'

export interface ObservedResponse {
  /** 0 if no headers arrived. */
  status: number
  /** `failed` is a network error and `aborted` is the page's own doing, also in mid-body. */
  outcome: 'completed' | 'failed' | 'aborted'
  retryAfter: string | null
}

export interface ObservedRequest {
  method: string
  url: URL
  authorization: string | null
  /** Passes each new piece of the response body. Must be called in the request's listener. */
  subscribeText(listener: (text: string) => void): void
  /** Resolves after the last piece of text, and never rejects. */
  response: Promise<ObservedResponse>
}

interface RequestRecorder {
  hasTextListener(): boolean
  addText(text: string): void
  finish(response: ObservedResponse): void
}

const requests = createEmitter<ObservedRequest>()

/** Reports the page's same-origin `XMLHttpRequest` and `fetch` calls without changing them. */
export function observeRequests(): void {
  observeXhr()
  observeFetch()
}

export const subscribeRequests = requests.subscribe

function recordRequest(
  method: string,
  address: string | URL,
  authorization: string | null,
): RequestRecorder {
  const textListeners: ((text: string) => void)[] = []
  const response = createDeferred<ObservedResponse>()
  const url = new URL(address, document.baseURI)
  if (url.host === location.host) {
    requests.emit({
      method: method.toUpperCase(),
      url,
      authorization,
      subscribeText: (listener) => textListeners.push(listener),
      response: response.promise,
    })
  }
  return {
    hasTextListener: () => textListeners.length > 0,
    addText: (text) => textListeners.forEach((listener) => runIsolated(() => listener(text))),
    finish: response.resolve,
  }
}

/** Must be called in the request's listener. */
export async function readResponse(
  request: ObservedRequest,
): Promise<ObservedResponse & { text: string }> {
  let text = ''
  request.subscribeText((newText) => {
    text += newText
  })
  return { ...(await request.response), text }
}

/** True for a network error before the headers, and for a proxy whose server is down. */
export function isUnreachableStatus(status: number): boolean {
  return status === 0 || isGatewayError(status)
}

function observeXhr(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    #method = ''
    #url: string | URL = ''
    #authorization: string | null = null
    #recorder: RequestRecorder | undefined
    #response = createFailedResponse()
    #textLength = 0

    // Listeners added here precede the page's, which may abort the request and so erase its text.
    constructor() {
      super()
      this.addEventListener('readystatechange', () => this.#readProgress())
      this.addEventListener('progress', () => this.#readProgress())
      this.addEventListener('load', () => this.#finish('completed'))
      this.addEventListener('abort', () => this.#finish('aborted'))
      this.addEventListener('error', () => this.#finish('failed'))
      this.addEventListener('timeout', () => this.#finish('failed'))
    }

    override open(method: string, url: string | URL, ...options: unknown[]): void {
      // `open` is synchronous if its third argument is present and undefined.
      super.open(method, url, ...(options as [boolean]))
      this.#finish('aborted')
      this.#method = method
      this.#url = url
      this.#authorization = null
    }

    override setRequestHeader(name: string, value: string): void {
      super.setRequestHeader(name, value)
      if (/^authorization$/i.test(name)) this.#authorization = value
    }

    override send(body?: Parameters<XMLHttpRequest['send']>[0]): void {
      this.#response = createFailedResponse()
      this.#textLength = 0
      this.#recorder = runIsolated(() =>
        recordRequest(this.#method, this.#url, this.#authorization),
      )
      super.send(body)
    }

    #readProgress(): void {
      if (!this.#recorder || this.status === 0) return
      this.#response.status = this.status
      if (this.status === 429) this.#response.retryAfter = this.getResponseHeader('Retry-After')

      const isText = this.responseType === '' || this.responseType === 'text'
      if (!isText || !this.#recorder.hasTextListener()) return
      // Chromium copies the whole text on the first read after each chunk. The page reads it too,
      // and gets the same copy, so only the work on the new text is this script's own.
      const text = this.responseText.slice(this.#textLength)
      this.#textLength += text.length
      if (text) this.#recorder.addText(text)
    }

    #finish(outcome: ObservedResponse['outcome']): void {
      this.#recorder?.finish({ ...this.#response, outcome })
      this.#recorder = undefined
    }
  }
}

function observeFetch(): void {
  const nativeFetch = window.fetch.bind(window)

  window.fetch = async (input, init) => {
    const pendingResponse = nativeFetch(input, init)
    const recorder = runIsolated(() => {
      const request = input instanceof Request ? input : null
      const authorization = new Headers(init?.headers ?? request?.headers).get('Authorization')
      const method = init?.method ?? request?.method ?? 'GET'
      return recordRequest(method, request?.url ?? String(input), authorization)
    })
    if (recorder) void recordFetchResponse(pendingResponse, recorder)
    return pendingResponse
  }
}

async function recordFetchResponse(
  pendingResponse: Promise<Response>,
  recorder: RequestRecorder,
): Promise<void> {
  const result = createFailedResponse()
  try {
    const response = await pendingResponse
    result.status = response.status
    result.retryAfter = response.headers.get('Retry-After')
    // The page retries a 401 without reading its body, so a wait for that body can miss the retry.
    const readsBody = recorder.hasTextListener() && response.status !== 401
    if (readsBody) recorder.addText(await response.clone().text())
    result.outcome = 'completed'
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') result.outcome = 'aborted'
  }
  recorder.finish(result)
}

function createFailedResponse(): ObservedResponse {
  return { status: 0, outcome: 'failed', retryAfter: null }
}

/** Keeps an error of this script out of the page's own call stack. */
function runIsolated<Result>(task: () => Result): Result | undefined {
  try {
    return task()
  } catch (error) {
    logError(error)
    return undefined
  }
}
