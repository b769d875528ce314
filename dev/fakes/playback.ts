/** `auto` finishes each playback at once, `manual` waits for `finish`, and `fail` rejects. */
export type PlaybackMode = 'auto' | 'manual' | 'fail'

export interface Playback {
  status: 'playing' | 'finished' | 'aborted' | 'failed'
  whenEnded: Promise<void>
  finish(): void
  fail(): void
}

/** One utterance or clip. As on a device, an abort resolves it. */
export function startPlayback<Content extends object>(
  content: Content,
  mode: PlaybackMode,
  signal: AbortSignal,
): Content & Playback {
  let settlePromise: (status: Playback['status']) => void

  function endPlayback(status: Playback['status']): void {
    if (playback.status !== 'playing') return
    playback.status = status
    settlePromise(status)
  }

  const playback: Content & Playback = {
    ...content,
    status: 'playing',
    whenEnded: new Promise<void>((resolve, reject) => {
      settlePromise = (status) =>
        status === 'failed' ? reject(new Error('playback failed')) : resolve()
    }),
    finish: () => endPlayback('finished'),
    fail: () => endPlayback('failed'),
  }

  signal.addEventListener('abort', () => endPlayback('aborted'))
  if (signal.aborted) endPlayback('aborted')
  if (mode === 'auto') playback.finish()
  if (mode === 'fail') playback.fail()
  return playback
}

export function finishCurrentPlayback(playbacks: Playback[]): void {
  const playback = playbacks.find(({ status }) => status === 'playing')
  if (!playback) throw new Error(`none of ${playbacks.length} playbacks has status playing`)
  playback.finish()
}
