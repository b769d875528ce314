import type { ComponentType, ReactNode } from 'react'

export type Unsubscribe = () => void

export interface BuildConfig {
  appVersion: string
  demoUrl: string
  /** The recipient of company license requests. */
  licenseEmail: string
}

/** Timers that keep running while the screen is locked. */
export interface Scheduler {
  /** Returns the function that cancels the timer. */
  startTimer(delayMs: number, onElapsed: () => void): () => void
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number
}

export interface Biometrics {
  isEnrolled(): Promise<boolean>
  authenticate(promptMessage: string): Promise<'succeeded' | 'cancelled' | 'unavailable'>
}

export interface ConfirmationRequest {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  isDestructive: boolean
}

export interface MenuItem {
  title: string
  sfSymbol: 'gearshape' | 'arrow.clockwise' | 'pencil'
  onSelect(): void
}

export interface MenuProps {
  accessibilityLabel: string
  items: MenuItem[]
  /** The trigger's content, which is not itself pressable. */
  children: ReactNode
}

export interface System {
  /** A nanoid-style identifier of letters and digits. */
  createId(): string
  createUuid(): string
  /** The phone's language as a BCP-47 tag. */
  getLanguage(): string
  /** False while the app is in the background or the screen is locked. */
  isForeground(): boolean
  subscribeForeground(listener: (isForeground: boolean) => void): Unsubscribe
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>
  openAppSettings(): Promise<void>
  shareText(text: string): Promise<void>
  playHaptic(kind: 'selection' | 'impact'): void
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>
  Menu: ComponentType<MenuProps>
}
