import type { Unsubscribe } from './system'

/** All that widgets, controls and shortcuts learn about a profile. */
export interface LauncherProfile {
  id: string
  name: string
  color: { light: string; dark: string }
  symbol: { sfSymbol: string; androidDrawable: string }
}

/** Widgets, controls, tiles, shortcuts and the links that they open. */
export interface Launcher {
  /** `profiles` starts with the default profile; the rest follow in the user's order. */
  publishProfiles(profiles: LauncherProfile[]): Promise<void>
  /**
   * Delivers each link exactly once: the one that launched the app, later ones, and those that
   * App Intents leave behind.
   */
  subscribeLinks(listener: (url: string) => void): Unsubscribe
}
