import type { AudioClip, AudioPlayer, Tone } from '@/services/audio'

import { finishCurrentPlayback, type Playback, type PlaybackMode, startPlayback } from './playback'

export interface FakeAudioPlayer extends AudioPlayer {
  mode: PlaybackMode
  playbacks: (Playback & { clip: AudioClip })[]
  tones: Tone[]
  finishClip(): void
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const player: FakeAudioPlayer = {
    mode: 'auto',
    playbacks: [],
    tones: [],
    finishClip: () => finishCurrentPlayback(player.playbacks),
    playClip(clip, signal) {
      const playback = startPlayback({ clip }, player.mode, signal)
      player.playbacks.push(playback)
      return playback.whenEnded
    },
    playTone(tone) {
      player.tones.push(tone)
    },
  }
  return player
}
