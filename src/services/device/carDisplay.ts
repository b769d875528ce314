import { createEmitter } from '@/lib/emitter'

import { carModule } from '../../../modules/car'
import type { CarDisplay, CarEvent } from '../car'

/** In a build without car support no car connects, so the display sends no events. */
export function createCarDisplay(): CarDisplay {
  const events = createEmitter<CarEvent>()
  let connectedEvent: CarEvent | null = null
  let isObserving = false

  function handleCarEvent(event: CarEvent): void {
    if (event.type === 'connected') connectedEvent = event
    if (event.type === 'disconnected') connectedEvent = null
    events.emit(event)
  }

  return {
    showModel: (model) => carModule.showModel(JSON.stringify(model)),
    subscribe(listener) {
      const unsubscribe = events.subscribe(listener)
      if (connectedEvent) listener(connectedEvent)
      // Observing releases the tap that the module holds from a cold start, so it needs a listener.
      if (!isObserving) {
        isObserving = true
        carModule.addListener('onCarEvent', handleCarEvent)
      }
      return unsubscribe
    },
  }
}
