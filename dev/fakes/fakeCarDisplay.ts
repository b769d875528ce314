import { createEmitter } from '@/lib/emitter'
import type { CarDisplay, CarEvent, CarScreenModel } from '@/services/car'

export interface FakeCarDisplay extends CarDisplay {
  /** Every model that was shown, oldest first. */
  models: CarScreenModel[]
  getModel(): CarScreenModel
  connect(maxRowCount?: number): void
  disconnect(): void
  /** Presses the row or button with that title on the topmost screen. */
  pressAction(title: string): void
  emitEvent(event: CarEvent): void
}

export function createFakeCarDisplay(): FakeCarDisplay {
  const events = createEmitter<CarEvent>()
  let connectedEvent: CarEvent | null = null

  const display: FakeCarDisplay = {
    models: [],
    getModel() {
      const model = display.models.at(-1)
      if (!model) throw new Error('showModel has not been called')
      return model
    },
    connect: (maxRowCount = 12) => display.emitEvent({ type: 'connected', maxRowCount }),
    disconnect: () => display.emitEvent({ type: 'disconnected' }),
    pressAction(title) {
      const { rootList, profileList, overlay } = display.getModel()
      const actions = overlay?.buttons ?? (profileList ?? rootList).rows
      const action = actions.find((candidate) => candidate.title === title)
      if (!action) throw new Error(`title "${title}" is not among ${JSON.stringify(actions)}`)
      events.emit({ type: 'actionPressed', actionId: action.actionId })
    },
    emitEvent(event) {
      if (event.type === 'connected') connectedEvent = event
      if (event.type === 'disconnected') connectedEvent = null
      events.emit(event)
    },
    showModel(model) {
      display.models.push(model)
    },
    subscribe(listener) {
      const unsubscribe = events.subscribe(listener)
      if (connectedEvent) listener(connectedEvent)
      return unsubscribe
    },
  }
  return display
}
