import Constants from 'expo-constants'
import { z } from 'zod/v3'

import type { BuildConfig } from '../system'

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ demoUrl: z.string(), licenseEmail: z.string() }),
})

/** Reads the values that app.config.ts embedded in the native build. */
export function readBuildConfig(): BuildConfig {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig)
  return { appVersion: version, ...extra }
}
