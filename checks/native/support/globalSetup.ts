import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import {
  type BuildSettings,
  getOutputPath,
  RELEASE_SETTINGS,
  ROOT_DIRECTORY,
  runExpo,
} from './commands'
import globalTeardown from './globalTeardown'
import type { ProjectName } from './nativeProject'

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'targets']

/** Works on a copy, because prebuild replaces ios/ and android/ and may edit package.json. */
async function prebuildProject(name: ProjectName, settings: BuildSettings): Promise<void> {
  const directory = getOutputPath(name)
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, input), path.join(directory, input), { recursive: true })
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'))
  await runExpo(['prebuild', '--clean', '--no-install'], { cwd: directory, settings })
}

export default async function globalSetup(): Promise<void> {
  process.env.NATIVE_CHECK_DIRECTORY = fs.mkdtempSync(path.join(os.tmpdir(), 'earshot-native-'))
  try {
    await prebuildProject('release', RELEASE_SETTINGS)
    await prebuildProject('development', { EARSHOT_VARIANT: 'development' })
  } catch (error) {
    // Jest skips the teardown when the setup fails.
    globalTeardown()
    throw error
  }
}
