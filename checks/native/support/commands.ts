import { execFile } from 'node:child_process'
import path from 'node:path'
import { promisify } from 'node:util'

export const ROOT_DIRECTORY = path.join(__dirname, '../../..')

export type BuildSettings = Record<`EARSHOT_${string}`, string>

export const RELEASE_SETTINGS = {
  EARSHOT_LICENSE_EMAIL: 'licenses@example.com',
  EARSHOT_BUNDLE_ID: 'com.example.earshot',
  EARSHOT_APPLE_TEAM_ID: 'ABCDE12345',
} satisfies BuildSettings

interface CommandOptions {
  cwd?: string
  settings?: BuildSettings
}

/** Drops the developer's own build settings, and the variables that mark a Jest process. */
function createEnvironment(settings: BuildSettings): NodeJS.ProcessEnv {
  const inheritedEntries = Object.entries(process.env).filter(
    ([name]) => !/^(EARSHOT|JEST)_/.test(name),
  )
  return {
    ...Object.fromEntries(inheritedEntries),
    ...settings,
    NODE_ENV: 'production',
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
  }
}

/** Resolves with stdout. Rejects with an error that includes stderr. */
export async function runNode(args: string[], options: CommandOptions = {}): Promise<string> {
  const { cwd = ROOT_DIRECTORY, settings = RELEASE_SETTINGS } = options
  const { stdout } = await promisify(execFile)(process.execPath, args, {
    cwd,
    env: createEnvironment(settings),
    maxBuffer: 64 * 1024 * 1024,
  })
  return stdout
}

export function runExpo(args: string[], options?: CommandOptions): Promise<string> {
  return runNode([require.resolve('expo/bin/cli'), ...args], options)
}

/** A path in the directory that globalSetup creates and globalTeardown removes. */
export function getOutputPath(name: string): string {
  const outputDirectory = process.env.NATIVE_CHECK_DIRECTORY
  if (!outputDirectory) throw new Error('NATIVE_CHECK_DIRECTORY is unset; run npm run check:native')
  return path.join(outputDirectory, name)
}
