import { createManualScheduler, createRealTimeScheduler } from './fakeScheduler'

describe('createManualScheduler', () => {
  it('fires due timers in order, each at its own time', async () => {
    const scheduler = createManualScheduler(0)
    const fireTimesMs: number[] = []
    for (const delayMs of [300, 100, 301]) {
      scheduler.startTimer(delayMs, () => fireTimesMs.push(scheduler.getTimeMs()))
    }

    await scheduler.advanceTime(300)

    expect(fireTimesMs).toEqual([100, 300])
  })

  it('fires a timer that a promise callback starts during the advance', async () => {
    const scheduler = createManualScheduler()
    const onElapsed = jest.fn()
    scheduler.startTimer(100, () =>
      Promise.resolve().then(() => scheduler.startTimer(100, onElapsed)),
    )

    await scheduler.advanceTime(200)

    expect(onElapsed).toHaveBeenCalledTimes(1)
  })

  it('does not count a cancelled timer as pending', () => {
    const scheduler = createManualScheduler()
    const cancelTimer = scheduler.startTimer(100, jest.fn())

    cancelTimer()

    expect(scheduler.getPendingTimerCount()).toBe(0)
  })
})

describe('createRealTimeScheduler', () => {
  it('waits only for the part of a delay that was not advanced', async () => {
    const scheduler = createRealTimeScheduler()
    const whenElapsed = new Promise<void>((resolve) => scheduler.startTimer(3_600_020, resolve))

    await scheduler.advanceTime(3_600_000)

    await expect(whenElapsed).resolves.toBeUndefined()
  })
})
