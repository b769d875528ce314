import { act, fireEvent, screen } from '@testing-library/react-native'

import { flushPromises } from '../../../../dev/fakes/fakeScheduler'
import { pressByRole, renderSettings } from '../../../../dev/renderSettings'

async function renderProfiles(names: string[]) {
  const app = await renderSettings('/settings/profiles', {
    async prepareApp({ profiles }) {
      for (const name of names) {
        await profiles.createProfile(
          {
            name,
            url: 'https://chat.test',
            color: '#2563eb',
            symbol: 'house',
            zoom: 100,
            autoLogin: false,
          },
          { isDemo: name === 'Sample' },
        )
      }
    },
  })
  return { ...app, getNames: () => app.profiles.store.getState().profiles.map(({ name }) => name) }
}

describe('ProfileListScreen', () => {
  it('marks the demo, and the first other profile as the default', async () => {
    await renderProfiles(['Sample', 'Home', 'Work'])

    expect(screen.getByRole('button', { name: 'Sample, chat.test, Demo' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Home, chat.test, Default' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Work, chat.test' })).toBeOnTheScreen()
  })

  it('opens the editor of the tapped profile', async () => {
    await renderProfiles(['Home', 'Work'])

    await pressByRole('button', /^Work/)

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work')
  })

  it.each([[[]], [['Home']]])('adds a server to the list %j', async (names) => {
    await renderProfiles(names)

    await pressByRole('button', 'Add server')

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('')
  })

  it('links the license status to License', async () => {
    await renderProfiles(['Home'])

    await pressByRole('button', /^License/)

    expect(screen.getByRole('heading', { name: 'Private use' })).toBeOnTheScreen()
  })

  it('renders only the first rows of 200 profiles', async () => {
    await renderProfiles(Array.from({ length: 200 }, (_, index) => `Server ${index}`))

    expect(screen.getAllByLabelText(/^Server \d/).length).toBeLessThan(50)
  })
})

describe('reordering', () => {
  it('keeps the selection across repeated moves', async () => {
    const { getNames } = await renderProfiles(['Home', 'Work', 'Lab'])
    await pressByRole('button', 'Reorder')
    await pressByRole('radio', /^Home/)

    await pressByRole('button', 'Move down')
    await pressByRole('button', 'Move down')

    expect(getNames()).toEqual(['Work', 'Lab', 'Home'])
  })

  it('makes the selected profile the default', async () => {
    await renderProfiles(['Home', 'Work', 'Lab'])
    await pressByRole('button', 'Reorder')
    await pressByRole('radio', /^Lab/)

    await pressByRole('button', 'Make default')

    expect(screen.getByRole('radio', { name: 'Lab, chat.test, Default' })).toBeChecked()
  })

  it('does not offer to make the demo the default', async () => {
    await renderProfiles(['Home', 'Sample'])
    await pressByRole('button', 'Reorder')

    await pressByRole('radio', /^Sample/)

    expect(screen.getByRole('button', { name: 'Make default' })).toBeDisabled()
  })

  it('moves a profile with a screen reader action', async () => {
    const { getNames } = await renderProfiles(['Home', 'Work'])

    fireEvent(screen.getByRole('button', { name: /^Work/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    })
    await act(flushPromises)

    expect(getNames()).toEqual(['Work', 'Home'])
  })

  it('reports a failed move and keeps the order', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const { services, getNames } = await renderProfiles(['Home', 'Work'])
    await pressByRole('button', 'Reorder')
    await pressByRole('radio', /^Home/)
    services.storage.failsWrites = true

    await pressByRole('button', 'Move down')

    expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen()
    expect(getNames()).toEqual(['Home', 'Work'])
  })
})
