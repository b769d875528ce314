import { existsSync } from 'node:fs'
import path from 'node:path'

import { type Browser, chromium } from 'playwright-core'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']

const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

const DISABLED_FEATURES = [
  // Each context would render two hidden address bar pop-ups, which triples its CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // From Playwright's own `--disable-features`, which a second one replaces.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
]

// Playwright's defaults already turn off background networking, updates and sync. The resolver
// rule makes every host but loopback unreachable, also for redirects, which no route handler sees.
const LAUNCH_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join()}`,
  '--disable-quic',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost, EXCLUDE *.localhost',
]

/** Starts the installed Chromium, headless and restricted to loopback. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: LAUNCH_ARGUMENTS })
}

function findChromium(): string {
  const chromiumPath = process.env.CHROMIUM_PATH
  if (chromiumPath) {
    if (!existsSync(chromiumPath)) throw new Error(`CHROMIUM_PATH ${chromiumPath} does not exist`)
    return chromiumPath
  }

  const directories = process.env.PATH?.split(path.delimiter) ?? []
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  )
  const executablePath = [...candidatePaths, ...MACOS_EXECUTABLE_PATHS].find(existsSync)
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    )
  }
  return executablePath
}
