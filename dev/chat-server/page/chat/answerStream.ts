import type { QuestionBody } from '../../apiTypes'
import { openXhr, recoverSession } from '../api'
import { pageOptions } from '../pageOptions'

import { isTerminalFrame, type StreamFrame } from './streamFrames'

type StreamHandlers = { onFrame: (frame: StreamFrame) => void; signal: AbortSignal }

export type StreamAddress = { streamId: string; generationCreatedAt: number; isResume: boolean }

/** `notFound`: the answer finished while no stream was open. */
export type StreamOutcome = 'completed' | 'notFound' | 'failed' | 'aborted'

/** Reads an answer's stream to its end, and reopens it after a dropped connection. */
export async function readResumableStream(
  address: StreamAddress,
  handlers: StreamHandlers,
): Promise<StreamOutcome> {
  let { isResume } = address
  let retryCount = 0
  while (!handlers.signal.aborted) {
    const query = `${isResume ? 'resume=true&' : ''}generationCreatedAt=${address.generationCreatedAt}`
    const xhr = openXhr('GET', `api/agents/chat/stream/${address.streamId}?${query}`)
    const lastFrame = await readFrames(xhr, null, handlers)
    if (lastFrame && isTerminalFrame(lastFrame)) return 'completed'
    if (xhr.status === 404) return 'notFound'
    if (xhr.status === 401) {
      if (await recoverSession()) continue
      return 'failed'
    }

    if (lastFrame) retryCount = 0
    const delayMs = pageOptions.resumeDelaysMs[retryCount]
    if (delayMs === undefined) return 'failed'
    await new Promise((resolve) => setTimeout(resolve, delayMs))
    retryCount += 1
    isResume = true
  }
  return 'aborted'
}

/** Before v0.8.2 the response to the question's POST is the stream, and it cannot be resumed. */
export async function readLegacyStream(
  question: QuestionBody,
  handlers: StreamHandlers,
): Promise<StreamOutcome> {
  const xhr = openXhr('POST', 'api/ask/custom')
  xhr.setRequestHeader('Content-Type', 'application/json')
  const lastFrame = await readFrames(xhr, JSON.stringify(question), handlers)
  if (lastFrame && isTerminalFrame(lastFrame)) return 'completed'
  if (handlers.signal.aborted) return 'aborted'
  if (xhr.status === 401 && (await recoverSession())) return readLegacyStream(question, handlers)
  return 'failed'
}

/** Resolves with the last frame, if any, when the connection has ended. */
function readFrames(
  xhr: XMLHttpRequest,
  body: string | null,
  { onFrame, signal }: StreamHandlers,
): Promise<StreamFrame | undefined> {
  let offset = 0
  let lastFrame: StreamFrame | undefined

  function readNewFrames(): void {
    const endOffset = xhr.responseText.lastIndexOf('\n')
    if (xhr.status !== 200 || endOffset <= offset) return
    const lines = xhr.responseText.slice(offset, endOffset).split('\n')
    offset = endOffset
    for (const line of lines.filter((candidate) => candidate.startsWith('data: '))) {
      lastFrame = JSON.parse(line.slice('data: '.length)) as StreamFrame
      onFrame(lastFrame)
    }
  }

  return new Promise((resolve) => {
    xhr.addEventListener('progress', readNewFrames)
    xhr.addEventListener('load', readNewFrames)
    xhr.addEventListener('loadend', () => resolve(lastFrame))
    signal.addEventListener('abort', () => xhr.abort())
    xhr.send(body)
  })
}
