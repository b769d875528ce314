import { act, screen } from '@testing-library/react-native'

import type { Voice } from '@/services/audio'

import { flushPromises } from '../../../../dev/fakes/fakeScheduler'
import { pressByRole, renderSettings } from '../../../../dev/renderSettings'

const NETWORK_VOICE: Voice = {
  id: 'sky',
  name: 'Sky',
  language: 'en-US',
  isEnhanced: false,
  requiresNetwork: true,
}

function renderWithVoices(voices: Voice[]) {
  return renderSettings('/settings/voice', {
    configureServices: ({ systemVoice }) => {
      systemVoice.voices = voices
    },
  })
}

describe('VoiceScreen', () => {
  it('lists only the voices of the voice language', async () => {
    await renderSettings('/settings/voice')

    expect(screen.getByRole('radio', { name: /Daniel/ })).toBeOnTheScreen()
    expect(screen.queryByRole('radio', { name: /Anna/ })).toBeNull()
  })

  it('labels a network voice', async () => {
    await renderWithVoices([NETWORK_VOICE])

    expect(screen.getByRole('radio', { name: /Sky/ })).toHaveTextContent(/Online voice/)
  })

  it('saves the chosen voice', async () => {
    const { voiceSettings } = await renderSettings('/settings/voice')

    await pressByRole('radio', /Daniel/)

    expect(voiceSettings.store.getState().voice).toBe('daniel')
  })

  it('replaces a playing sample with that of the next voice', async () => {
    const { services } = await renderSettings('/settings/voice')
    services.systemVoice.mode = 'manual'

    await pressByRole('radio', /Daniel/)
    await pressByRole('radio', /Tom/)

    expect(services.systemVoice.utterances).toMatchObject([
      { status: 'aborted', options: { voiceId: 'daniel' } },
      { status: 'playing', options: { voiceId: 'tom' } },
    ])
  })

  it('stops the sample when the screen closes', async () => {
    const { services } = await renderSettings('/settings/voice')
    services.systemVoice.mode = 'manual'
    await pressByRole('radio', /Daniel/)

    screen.unmount()

    expect(services.systemVoice.utterances).toMatchObject([{ status: 'aborted' }])
  })

  it('reports a sample that fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const { services } = await renderSettings('/settings/voice')
    services.systemVoice.mode = 'fail'

    await pressByRole('radio', /Daniel/)

    expect(screen.getByText(/^That voice couldn’t play/)).toBeOnTheScreen()
  })

  it('says when no voice is installed', async () => {
    await renderWithVoices([])

    expect(screen.getByRole('heading', { name: 'No voices installed' })).toBeOnTheScreen()
  })

  it('lists a voice that was installed while the app was in the background', async () => {
    const { services } = await renderWithVoices([])
    services.systemVoice.voices = [NETWORK_VOICE]

    services.system.setForeground(true)
    await act(flushPromises)

    expect(screen.getByRole('radio', { name: /Sky/ })).toBeOnTheScreen()
  })
})
