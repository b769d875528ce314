import { voiceSessionModule } from '../../../modules/voice-session'

import { createScheduler } from './scheduler'

jest.mock('../../../modules/voice-session', () => ({
  voiceSessionModule: { startTimer: jest.fn(), cancelTimer: jest.fn(), addListener: jest.fn() },
}))

function getTimerId(timerIndex) {
  return voiceSessionModule.startTimer.mock.calls[timerIndex][0]
}

function emitTimerElapsed(timerId) {
  for (const [, listener] of voiceSessionModule.addListener.mock.calls) listener({ timerId })
}

beforeEach(() => jest.clearAllMocks())

it('starts a native timer with the delay', () => {
  createScheduler().startTimer(1500, jest.fn())

  expect(voiceSessionModule.startTimer).toHaveBeenCalledWith(expect.any(Number), 1500)
})

it('calls only the callback of the elapsed timer, also across schedulers', () => {
  const elapsedNames = []
  createScheduler().startTimer(1500, () => elapsedNames.push('first'))
  createScheduler().startTimer(500, () => elapsedNames.push('second'))

  emitTimerElapsed(getTimerId(1))

  expect(elapsedNames).toEqual(['second'])
})

it('cancels the native timer', () => {
  const cancelTimer = createScheduler().startTimer(1500, jest.fn())

  cancelTimer()

  expect(voiceSessionModule.cancelTimer).toHaveBeenCalledWith(getTimerId(0))
})

it('ignores an event that was in flight when the timer was cancelled', () => {
  const onElapsed = jest.fn()
  const cancelTimer = createScheduler().startTimer(1500, onElapsed)

  cancelTimer()
  emitTimerElapsed(getTimerId(0))

  expect(onElapsed).not.toHaveBeenCalled()
})
