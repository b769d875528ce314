import { createAudioPlayer as createExpoPlayer, setAudioModeAsync } from 'expo-audio'

import { createAudioPlayer } from './audioPlayer'

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))

const CLIP = { mimeType: 'audio/wav', bytes: Uint8Array.of(1, 2, 3) }

function waitForPlayer() {
  return new Promise((resolve) => {
    const player = {
      addListener: (_eventName, listener) => (player.emitStatus = listener),
      play: () => resolve(player),
      pause: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
    }
    createExpoPlayer.mockReset().mockReturnValue(player)
  })
}

async function startClip(clip = CLIP) {
  const controller = new AbortController()
  const pendingPlayer = waitForPlayer()
  const playback = createAudioPlayer().playClip(clip, controller.signal)
  return { controller, playback, player: await pendingPlayer }
}

it('plays with the silent switch on and in the background, without stopping music', async () => {
  await startClip()

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  })
})

it('keeps the audio session active after a clip', async () => {
  await startClip()

  expect(createExpoPlayer.mock.calls[0][1]).toEqual({ keepAudioSessionActive: true })
})

it.each([
  ['audio/wav', 'data:audio/wav;base64,AQID'],
  ['Audio/AAC; charset=binary', 'data:audio/aac;base64,AQID'],
  ['application/octet-stream', 'data:audio/mpeg;base64,AQID'],
])('plays a clip of type %s from %s', async (mimeType, expectedUri) => {
  await startClip({ ...CLIP, mimeType })

  expect(createExpoPlayer.mock.calls[0][0]).toEqual({ uri: expectedUri })
})

it('encodes every byte value of a long clip', async () => {
  const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256)

  await startClip({ ...CLIP, bytes })

  const expectedUri = `data:audio/wav;base64,${Buffer.from(bytes).toString('base64')}`
  expect(createExpoPlayer.mock.calls[0][0]).toEqual({ uri: expectedUri })
})

it('resolves and releases the player when the clip finishes', async () => {
  const { player, playback } = await startClip()

  player.emitStatus({ didJustFinish: true, error: null })
  await playback

  expect(player.release).toHaveBeenCalled()
})

it('rejects when the clip cannot be decoded', async () => {
  const { player, playback } = await startClip()

  player.emitStatus({ didJustFinish: false, error: 'Cannot Open' })

  await expect(playback).rejects.toThrow('Cannot Open')
})

it('pauses and resolves when the signal aborts', async () => {
  const { controller, player, playback } = await startClip()

  controller.abort()
  await playback

  expect(player.pause).toHaveBeenCalled()
})

it('creates no player for a signal that has already aborted', async () => {
  const controller = new AbortController()
  createExpoPlayer.mockReset()
  controller.abort()

  await createAudioPlayer().playClip(CLIP, controller.signal)

  expect(createExpoPlayer).not.toHaveBeenCalled()
})

it('keeps the audio session active after a tone', async () => {
  const pendingPlayer = waitForPlayer()

  createAudioPlayer().playTone('listeningStarted')
  await pendingPlayer

  expect(createExpoPlayer.mock.calls[0][1]).toEqual({ keepAudioSessionActive: true })
})
