import type { Launcher, LauncherProfile } from '@/services/launcher'

export interface FakeLauncher extends Launcher {
  /** The argument of each `publishProfiles` call, oldest first. */
  publications: LauncherProfile[][]
  failsPublishing: boolean
  /** A link that is opened before the app subscribes is the one that launched it. */
  openLink(url: string): void
}

export function createFakeLauncher(): FakeLauncher {
  const undeliveredLinks: string[] = []
  let linkListener: ((url: string) => void) | null = null

  const launcher: FakeLauncher = {
    publications: [],
    failsPublishing: false,
    openLink(url) {
      if (linkListener) linkListener(url)
      else undeliveredLinks.push(url)
    },
    async publishProfiles(profiles) {
      if (launcher.failsPublishing) throw new Error('publishing failed: failsPublishing is true')
      launcher.publications.push(profiles)
    },
    subscribeLinks(listener) {
      linkListener = listener
      for (const url of undeliveredLinks.splice(0)) listener(url)
      return () => {
        linkListener = null
      }
    },
  }
  return launcher
}
