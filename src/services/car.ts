import type { Unsubscribe } from './system'

export interface CarButton {
  actionId: string
  title: string
}

export interface CarVoiceButton extends CarButton {
  /** CarPlay has no voice control button without an image. */
  sfSymbol: string
}

export interface CarRow extends CarButton {
  subtitle: string | null
  opensList: boolean
}

export interface CarList {
  title: string
  rows: CarRow[]
  /** Shown in place of the rows when there are none. */
  emptyMessage: string
}

export type CarVoiceState = 'listening' | 'thinking' | 'speaking' | 'paused'

export type CarOverlay =
  | {
      type: 'voice'
      title: string
      state: CarVoiceState
      /** CarPlay needs every state's label and buttons when the template is created. */
      stateLabels: Record<CarVoiceState, string>
      stateButtons: Record<CarVoiceState, CarVoiceButton[]>
      /** The buttons of `state`. At most two. */
      buttons: CarButton[]
    }
  | { type: 'message'; title: string; message: string; buttons: CarButton[] }

/** Everything that the car shows, from the bottom of its screen stack to the top. */
export interface CarScreenModel {
  rootList: CarList
  profileList: CarList | null
  overlay: CarOverlay | null
}

export type CarEvent =
  /** Also sent to a new subscriber while a car is connected. */
  | { type: 'connected'; maxRowCount: number }
  | { type: 'disconnected' }
  | { type: 'actionPressed'; actionId: string }
  /** The driver closed that screen with the car's own control. */
  | { type: 'screenDismissed'; screen: 'profileList' | 'overlay' }

export interface CarDisplay {
  /** Also called while no car is connected: `rootList` is cached for the next cold start. */
  showModel(model: CarScreenModel): void
  subscribe(listener: (event: CarEvent) => void): Unsubscribe
}
