import { getPhrases } from '@/features/speech/phrases/phrases'

import type { ReducerContext, SessionEvent, TurnEvent } from './voiceEvents'
import { reduceVoiceState } from './voiceReducer'
import { IDLE_VOICE_STATE, type VoiceState } from './voiceState'

const CONTEXT: ReducerContext = {
  conversationMode: false,
  phrases: getPhrases('en-US'),
  now: new Date(2026, 0, 15, 12),
}

function createState(changes: Partial<VoiceState>): VoiceState {
  return { ...IDLE_VOICE_STATE, profileId: 'home', turnId: 3, ...changes }
}

function reduceTurnEvent(changes: Partial<VoiceState>, event: TurnEvent, context = CONTEXT) {
  return reduceVoiceState(createState(changes), { ...event, turnId: 3 }, context)
}

function reduceSessionEvent(changes: Partial<VoiceState>, event: SessionEvent) {
  return reduceVoiceState(createState(changes), event, CONTEXT)
}

function endDictation(finalTranscript: string, changes = {}, context = CONTEXT) {
  const state = { status: 'listening' as const, finalTranscript, ...changes }
  return reduceTurnEvent(state, { type: 'dictationEnded' }, context)
}

it('ignores an event of an earlier turn', () => {
  const state = createState({ status: 'streaming' })
  const event = { type: 'utterancesReceived' as const, utterances: ['Old.'], turnId: 2 }

  expect(reduceVoiceState(state, event, CONTEXT)).toEqual({ state, effects: [] })
})

it.each(['listening', 'sending', 'streaming', 'speaking', 'error'] as const)(
  'closes the session on stop while %s',
  (status) => {
    expect(reduceSessionEvent({ status }, { type: 'stopped' })).toMatchObject({
      state: { status: 'idle', profileId: null },
      effects: [{ type: 'closeSession' }],
    })
  },
)

describe('stop words', () => {
  it.each([
    ['en-US', 'Stop.'],
    ['de-AT', 'Stopp!'],
    ['fr-FR', 'Arrête !'],
    ['ru-RU', 'Стоп'],
    ['ja-JP', 'ストップ。'],
    ['zh-CN', '停止'],
    ['sv-SE', 'stop'],
  ])('ends the session in %s on "%s"', (language, transcript) => {
    const context = { ...CONTEXT, phrases: getPhrases(language) }

    expect(endDictation(transcript, {}, context).state.status).toBe('idle')
  })

  it('takes "stop the timer" as a question', () => {
    expect(endDictation('stop the timer').state.question).toBe('stop the timer')
  })
})

describe('the end of an utterance', () => {
  const LAST_UTTERANCE = { status: 'speaking', utteranceCount: 2, spokenUpTo: 1 } as const
  const FINISHED = { type: 'utteranceFinished' } as const

  it('returns to streaming while the answer is incomplete', () => {
    expect(reduceTurnEvent(LAST_UTTERANCE, FINISHED).state.status).toBe('streaming')
  })

  it('listens again in conversation mode', () => {
    const context = { ...CONTEXT, conversationMode: true }
    const state = { ...LAST_UTTERANCE, turnResult: 'completed' } as const

    expect(reduceTurnEvent(state, FINISHED, context).state.status).toBe('listening')
  })

  it('listens again in the car, whatever the setting', () => {
    const state = { ...LAST_UTTERANCE, turnResult: 'completed', source: 'car' } as const

    expect(reduceTurnEvent(state, FINISHED).state.status).toBe('listening')
  })
})

it('says so when an answer has no text', () => {
  const event = { type: 'answerEnded', result: 'completed' } as const

  expect(reduceTurnEvent({ status: 'streaming' }, event).effects).toEqual([
    { type: 'speak', utterances: ['The answer has no text to read aloud.'] },
  ])
})

it('keeps listening when the main button is pressed before any speech', () => {
  expect(reduceSessionEvent({ status: 'listening' }, { type: 'mainButtonPressed' })).toMatchObject({
    state: { status: 'listening' },
    effects: [],
  })
})

it('ends without an error on a profile switch before any speech', () => {
  const { state } = reduceSessionEvent({ status: 'listening' }, { type: 'profileSwitched' })

  expect(state.status).toBe('idle')
})

it('speaks an error in the voice language', () => {
  const context = { ...CONTEXT, phrases: getPhrases('de-DE') }
  const event = { type: 'turnFailed', reason: 'unreachable' } as const

  expect(reduceTurnEvent({ status: 'sending' }, event, context).effects).toEqual([
    { type: 'speak', utterances: ['Dein Server ist nicht erreichbar.'] },
  ])
})

describe('a pause', () => {
  it('does not speak an error', () => {
    const { effects } = reduceSessionEvent(
      { status: 'speaking', pauseReason: 'interruption' },
      { type: 'profileSwitched' },
    )

    expect(effects).toEqual([{ type: 'closeSession' }])
  })

  it('outlasts a call if the headphones were unplugged', () => {
    const { state } = reduceSessionEvent(
      { status: 'speaking', pauseReason: 'outputDisconnected' },
      { type: 'paused', reason: 'interruption' },
    )

    expect(reduceSessionEvent(state, { type: 'interruptionEnded' }).effects).toEqual([])
  })
})

describe('a saved prompt', () => {
  function createPrompt(text: string, values: string[] = []) {
    return { pendingPrompt: { text, userName: 'Sam', values } }
  }

  it('is sent with its date and user variables filled', () => {
    const prompt = createPrompt('Brief {{current_user}} on {{current_date}}')

    expect(reduceTurnEvent(prompt, { type: 'prepared' }).state.question).toBe(
      'Brief Sam on 2026-01-15 (Thursday)',
    )
  })

  it('asks for a variable and lists its choices', () => {
    const prompt = createPrompt('Be {{tone_of_voice:formal|casual}}')

    expect(reduceTurnEvent(prompt, { type: 'prepared' }).effects).toEqual([
      {
        type: 'speak',
        utterances: ['What should I use for tone of voice?', 'The options are: formal, casual.'],
      },
    ])
  })

  it('uses the spelling of the choice that was said', () => {
    const prompt = createPrompt('Go to {{city}}, be {{tone:formal|casual}}', ['Bern'])

    expect(endDictation('Casual.', prompt).state.question).toBe('Go to Bern, be casual')
  })

  it('drops the period that recognition adds to a value', () => {
    expect(endDictation('Bern.', createPrompt('Is {{city}} far?')).state.question).toBe(
      'Is Bern far?',
    )
  })

  it('does not keep part of a value as the question after an error', () => {
    const state = {
      status: 'listening' as const,
      finalTranscript: 'Be',
      ...createPrompt('{{city}}'),
    }
    const event = { type: 'turnFailed', reason: 'recognitionFailed' } as const

    expect(reduceTurnEvent(state, event).state.question).toBe('')
  })
})
