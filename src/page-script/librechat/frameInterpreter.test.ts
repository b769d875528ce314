import { readFileSync } from 'node:fs'
import path from 'node:path'

import fc from 'fast-check'

import { createFrameInterpreter, type AnswerEvent } from './frameInterpreter'

const HARBOUR_TEXT =
  'The harbour of Velmora opens at 6.30 a.m. every day. Dr. Quill keeps the lighthouse, and she counts 3.5 boats an hour. Would you like to hear more? It is a quiet town!\n\n'

const started = { type: 'answerStarted' }
const completed = { type: 'answerCompleted', isStopped: false }
const delta = (text) => ({ type: 'answerDelta', text })
const failed = (reason) => ({ type: 'answerFailed', reason })

const createdFrame = { created: true, message: { messageId: 'question-id' } }
const textPart = (text) => ({ type: 'text', text })
const toolPart = { type: 'tool_call', tool_call: {} }
const deltaFrame = (text) => ({
  event: 'on_message_delta',
  data: { delta: { content: [textPart(text)] } },
})
const syncFrame = (aggregatedContent, state = {}) => ({
  sync: true,
  resumeState: { aggregatedContent, ...state },
})

/** The traces are streams of LibreChat v0.8.9-rc1 with a mock model, without unused metadata. */
function readTrace(name: string) {
  return readFileSync(path.join(__dirname, 'traces', `${name}.sse`), 'utf8')
}

function encodeFrames(...frames: unknown[]) {
  return frames.map((frame) => `event: message\ndata: ${JSON.stringify(frame)}\n\n`).join('')
}

function createTestInterpreter() {
  const events: AnswerEvent[] = []
  const onMessagesRequired = jest.fn()
  const interpreter = createFrameInterpreter({
    question: 'When does it open?',
    onEvent: (event) => events.push(event),
    onMessagesRequired,
  })
  return { interpreter, events, onMessagesRequired }
}

function mergeDeltas(events: AnswerEvent[]) {
  const mergedEvents: AnswerEvent[] = []
  for (const event of events) {
    const previous = mergedEvents.at(-1)
    if (event.type === 'answerDelta' && previous?.type === 'answerDelta')
      previous.text += event.text
    else mergedEvents.push({ ...event })
  }
  return mergedEvents
}

function interpretConnections(...connections: string[]) {
  const { interpreter, events } = createTestInterpreter()
  for (const text of connections) interpreter.openConnection()(text)
  return mergeDeltas(events)
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('recorded streams', () => {
  it.each([
    ['plain', [started, delta(HARBOUR_TEXT), completed]],
    ['steered', [started, delta(HARBOUR_TEXT), completed]],
    [
      'reasoning',
      [started, delta('Velmora is a small town. It has one lighthouse.\n\n'), completed],
    ],
    ['think-tags', [started, delta('Visible answer.\n\n'), completed]],
    [
      'tool-call',
      [
        started,
        delta('Let me look that up.\n\nThe tool has answered. All is well.\n\n'),
        completed,
      ],
    ],
    [
      'tool-approval',
      [
        started,
        delta('Let me look that up.\n\n'),
        { type: 'approvalRequired' },
        { type: 'approvalResolved' },
        delta('The tool has answered. All is well.\n\n'),
        completed,
      ],
    ],
    [
      'stopped',
      [
        started,
        delta('The harbour of Velmora opens at 6.30 a.m. every\n\n'),
        { type: 'answerCompleted', isStopped: true },
      ],
    ],
    ['error', [started, failed('modelError')]],
    [
      'error-mid-stream',
      [started, delta('The first sentence arrives. The second is cut\n\n'), failed('modelError')],
    ],
    ['error-event', [failed('requestError')]],
  ])('interprets %s', (name, expectedEvents) => {
    expect(interpretConnections(readTrace(name))).toEqual(expectedEvents)
  })

  it.each(['code-list-table', 'citations-artifact'])('keeps the Markdown of %s', (name) => {
    const trace = readTrace(name)
    const finalFrame = JSON.parse(trace.slice(trace.lastIndexOf('{"final"')))
    const expectedText = `${finalFrame.responseMessage.content[0].text}\n\n`

    expect(interpretConnections(trace)).toEqual([started, delta(expectedText), completed])
  })

  it('sends only unseen text after a resume', () => {
    const events = interpretConnections(readTrace('resumed-part1'), readTrace('resumed-part2'))

    expect(events).toEqual([started, delta(HARBOUR_TEXT), completed])
  })

  it('gives the same events however the response is cut', () => {
    const trace = readTrace('tool-approval')
    const expectedEvents = interpretConnections(trace)

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 500 }), (chunkLength) => {
        const { interpreter, events } = createTestInterpreter()
        const readText = interpreter.openConnection()
        for (let offset = 0; offset < trace.length; offset += chunkLength) {
          readText(trace.slice(offset, offset + chunkLength))
        }
        expect(mergeDeltas(events)).toEqual(expectedEvents)
      }),
      { seed: 1 },
    )
  })
})

describe('resume', () => {
  const firstConnection = encodeFrames(createdFrame, deltaFrame('One'))

  it('separates the parts that were written during the outage', () => {
    const resume = encodeFrames(syncFrame([textPart('One.'), toolPart, null, textPart('Two')]))

    expect(interpretConnections(firstConnection, resume)).toEqual([started, delta('One.\n\nTwo')])
  })

  it('continues the open part with the pending events', () => {
    const resume = encodeFrames({
      ...syncFrame([textPart('One')]),
      pendingEvents: [deltaFrame('s')],
    })

    expect(interpretConnections(firstConnection, resume)).toEqual([started, delta('Ones')])
  })

  it('discards a frame that the outage cut off', () => {
    const cutConnection = firstConnection + encodeFrames(deltaFrame(' two')).slice(0, 40)
    const resume = encodeFrames(syncFrame([textPart('One two')]))

    expect(interpretConnections(cutConnection, resume)).toEqual([started, delta('One two')])
  })

  it('ignores a snapshot that does not continue the seen text', () => {
    const resume = encodeFrames(syncFrame([textPart('Something else')]))

    expect(interpretConnections(firstConnection, resume)).toEqual([started, delta('One')])
  })

  it('reports a pending approval once over several resumes', () => {
    const resume = encodeFrames(syncFrame([textPart('One'), toolPart], { pendingAction: {} }))

    expect(interpretConnections(firstConnection, resume, resume)).toEqual([
      started,
      delta('One\n\n'),
      { type: 'approvalRequired' },
    ])
  })

  it('splits a long snapshot into messages under 1 MB', () => {
    const { interpreter, events } = createTestInterpreter()
    const text = '\u0001'.repeat(400_000)

    interpreter.openConnection()(encodeFrames(syncFrame([textPart(text)])))

    expect(mergeDeltas(events)).toEqual([started, delta(text)])
    expect(Math.max(...events.map((event) => JSON.stringify(event).length))).toBeLessThan(1_000_000)
  })
})

describe('the message list', () => {
  const question = { messageId: 'question-id', isCreatedByUser: true, text: 'When does it open?' }
  const answer = { parentMessageId: 'question-id', text: '', content: [textPart('At six.')] }
  const earlierAnswer = { parentMessageId: 'earlier-id', content: [textPart('Hello.')] }

  it('is required after a final frame without a message', () => {
    const { interpreter, onMessagesRequired } = createTestInterpreter()

    interpreter.openConnection()(encodeFrames({ final: true, reconcile: true }))

    expect(onMessagesRequired).toHaveBeenCalledTimes(1)
  })

  it('supplies the unseen rest of the answer', () => {
    const { interpreter, events } = createTestInterpreter()
    interpreter.openConnection()(encodeFrames(createdFrame, deltaFrame('At s')))

    interpreter.finishFromMessages([earlierAnswer, question, answer])

    expect(mergeDeltas(events)).toEqual([started, delta('At six.\n\n'), completed])
  })

  it('supplies an answer that ended before any frame', () => {
    const { interpreter, events } = createTestInterpreter()

    interpreter.finishFromMessages([earlierAnswer, question, answer])

    expect(mergeDeltas(events)).toEqual([started, delta('At six.\n\n'), completed])
  })

  it('never supplies the answer to another question', () => {
    const { interpreter, events } = createTestInterpreter()

    interpreter.finishFromMessages([earlierAnswer])

    expect(events).toEqual([failed('requestError')])
  })
})

describe('other frame formats', () => {
  it('turns the cumulative text of api/ask into deltas', () => {
    const stream = encodeFrames(
      createdFrame,
      { message: true, text: 'At' },
      { message: true, text: 'At six' },
      { final: true, responseMessage: { text: 'At six.' } },
    )

    expect(interpretConnections(stream)).toEqual([started, delta('At six.\n\n'), completed])
  })

  it('turns the parts of an assistant into deltas', () => {
    const stream = encodeFrames(
      { type: 'text', index: 0, text: { value: 'One' } },
      { type: 'text', index: 0, text: { value: 'One.' } },
      { type: 'tool_call', index: 1, tool_call: {} },
      { type: 'text', index: 2, text: 'Two' },
    )

    expect(interpretConnections(stream)).toEqual([started, delta('One.\n\nTwo')])
  })

  it('does not pass on an error message as answer text', () => {
    const stream = encodeFrames({ final: true, responseMessage: { error: true, text: 'No key.' } })

    expect(interpretConnections(stream)).toEqual([started, failed('modelError')])
  })

  it('recognizes the message limit in an error event', () => {
    const data = JSON.stringify({ text: JSON.stringify({ type: 'message_limit', max: 40 }) })

    expect(interpretConnections(`event: error\ndata: ${data}\n\n`)).toEqual([failed('rateLimited')])
  })
})

it('ignores malformed frames', () => {
  const malformedFrames = encodeFrames(
    null,
    7,
    [],
    { event: 'on_message_delta' },
    { event: 'on_message_delta', data: { delta: { content: [null, textPart(7)] } } },
    { sync: true, resumeState: 'none', pendingEvents: {} },
  )
  const stream = `data: {"event":\n\nnonsense\n\n${malformedFrames}${encodeFrames(deltaFrame('Yes'))}`

  expect(interpretConnections(stream)).toEqual([started, delta('Yes')])
})

it('reports keepalives at most once per second', () => {
  const { interpreter, events } = createTestInterpreter()
  const readText = interpreter.openConnection()
  readText(encodeFrames(createdFrame))

  for (let index = 0; index < 10; index += 1) {
    jest.advanceTimersByTime(250)
    readText(':\n\n')
  }

  expect(events).toEqual([started, { type: 'answerProgressed' }, { type: 'answerProgressed' }])
})

it('is silent after the last event', () => {
  const events = interpretConnections(readTrace('plain'), encodeFrames(deltaFrame('More')))

  expect(events.at(-1)).toEqual(completed)
})
