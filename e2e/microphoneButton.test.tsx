import { screen, waitFor } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import type { ReactTestInstance } from 'react-test-renderer'

import { pressButton } from './support/appScreen'
import { launchSignedIn } from './support/voiceChat'

const PERMISSION_HINT = 'Earshot can’t use the microphone'

async function launchWithDeniedPermission() {
  const testApp = await launchSignedIn({
    configureServices({ recognizer }) {
      recognizer.permission = 'denied'
    },
  })
  await pressButton('Microphone locked')
  await screen.findByText(PERMISSION_HINT)
  return testApp
}

describe('a denied microphone permission', () => {
  it("shows a hint that opens the phone's settings", async () => {
    const { services } = await launchWithDeniedPermission()

    await pressButton('Open settings')

    expect(services.system.appSettingsOpenCount).toBe(1)
    expect(services.recognizer.starts).toEqual([])
  })

  it('leaves the chat working by touch', async () => {
    const { server, findPage } = await launchWithDeniedPermission()
    server.queueAnswer({ text: 'At noon.', tokenIntervalMs: 0 })
    const page = await findPage('Home')

    await page.getByTestId('text-input').fill('When is high tide?')
    await page.getByTestId('send-button').tap()

    await page.getByText('At noon.').waitFor()
  })

  it('loses its lock on return from the settings, once it is granted', async () => {
    const { services } = await launchWithDeniedPermission()
    await pressButton('Open settings')

    services.system.setForeground(false)
    services.recognizer.permission = 'granted'
    services.system.setForeground(true)

    expect(await screen.findByRole('button', { name: 'Start voice chat' })).toBeOnTheScreen()
  })
})

/** The host view around the button that takes the drag gesture. */
async function findDraggableView(): Promise<ReactTestInstance> {
  let view = (await screen.findByRole('button', { name: 'Start voice chat' })).parent
  while (view && !view.props.onMoveShouldSetResponderCapture) view = view.parent
  if (!view) throw new Error('no ancestor of the button has onMoveShouldSetResponderCapture')
  return view
}

async function getMicrophonePosition() {
  const { transform } = StyleSheet.flatten((await findDraggableView()).props.style)
  const { translateX, translateY } = Object.assign({}, ...transform)
  return { x: Math.round(translateX), y: Math.round(translateY) }
}

/** Testing Library has no drag, so this calls the responder handlers in React Native's order. */
async function dragMicrophone(offset: { x: number; y: number }) {
  const { props } = await findDraggableView()
  const endEvent = { nativeEvent: { pageX: 700 + offset.x, pageY: 1000 + offset.y } }
  props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 700, pageY: 1000 } })
  expect(props.onMoveShouldSetResponderCapture(endEvent)).toBe(true)
  props.onResponderGrant(endEvent)
  props.onResponderMove(endEvent)
  props.onResponderRelease(endEvent)
}

describe('the dragged microphone', () => {
  it('is where it was dropped after a relaunch', async () => {
    const { app, relaunch } = await launchSignedIn()
    const { x, y } = await getMicrophonePosition()

    await dragMicrophone({ x: -200, y: -300 })
    await waitFor(() => expect(app.voiceSettings.store.getState().micX).not.toBeNull())
    await relaunch()

    expect(await getMicrophonePosition()).toEqual({ x: x - 200, y: y - 300 })
  })
})
