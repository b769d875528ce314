import { setAudioModeAsync } from 'expo-audio'

import { createTaskQueue } from '@/lib/taskQueue'

// The OS has one audio session for the process, so the adapters share this state.
const enqueueTask = createTaskQueue()
let isModeSet = false

/**
 * On iOS this replaces the audio category, so it runs once, before the first session. With
 * `mixWithOthers` expo-audio requests no audio focus on Android, where the session holds it.
 */
async function setPlaybackModeOnce(): Promise<void> {
  if (isModeSet) return
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  })
  isModeSet = true
}

/** Runs `change` after every earlier change of the audio session. */
export function enqueueSessionChange(change: () => Promise<void>): Promise<void> {
  return enqueueTask(async () => {
    await setPlaybackModeOnce()
    await change()
  })
}

/** Resolves when playback is audible with the silent switch on, inside or outside a session. */
export function preparePlayback(): Promise<void> {
  return enqueueTask(setPlaybackModeOnce)
}
