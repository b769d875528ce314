import type { ExpoConfig } from 'expo/config'

import { version } from '../package.json'

/**
 * Configures only the Metro server of `npm run dev`. The development build that connects to it is
 * the root project, built with EARSHOT_VARIANT=development.
 */
const config: ExpoConfig = {
  name: 'Earshot',
  slug: 'earshot',
  version,
  platforms: ['ios', 'android', 'web'],
  scheme: ['earshot', 'app'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
}

export default config
