import { carModule } from '../../../modules/car'

import { createCarDisplay } from './carDisplay'

jest.mock('../../../modules/car', () => ({
  carModule: { showModel: jest.fn(), addListener: jest.fn() },
}))

const CONNECTED = { type: 'connected', maxRowCount: 12 }

function emitNativeEvent(event) {
  for (const [, listener] of carModule.addListener.mock.calls) listener(event)
}

beforeEach(() => jest.clearAllMocks())

it('sends the model as JSON while no car is connected', () => {
  const rootList = { title: 'Earshot', rows: [], emptyMessage: 'No profiles' }
  const model = { rootList, profileList: null, overlay: null }

  createCarDisplay().showModel(model)

  expect(JSON.parse(carModule.showModel.mock.calls[0][0])).toEqual(model)
})

it('leaves a cold-start tap in the module until there is a subscriber', () => {
  createCarDisplay()

  expect(carModule.addListener).not.toHaveBeenCalled()
})

it('delivers an event once to each subscriber', () => {
  const display = createCarDisplay()
  const listener = jest.fn()
  display.subscribe(listener)
  display.subscribe(jest.fn())

  emitNativeEvent({ type: 'actionPressed', actionId: 'newChat' })

  expect(listener.mock.calls).toEqual([[{ type: 'actionPressed', actionId: 'newChat' }]])
})

it('sends connected to a subscriber that joins during a connection', () => {
  const display = createCarDisplay()
  const listener = jest.fn()
  display.subscribe(jest.fn())
  emitNativeEvent(CONNECTED)

  display.subscribe(listener)

  expect(listener.mock.calls).toEqual([[CONNECTED]])
})

it('sends nothing to a subscriber that joins after the car disconnected', () => {
  const display = createCarDisplay()
  const listener = jest.fn()
  display.subscribe(jest.fn())
  emitNativeEvent(CONNECTED)
  emitNativeEvent({ type: 'disconnected' })

  display.subscribe(listener)

  expect(listener).not.toHaveBeenCalled()
})
