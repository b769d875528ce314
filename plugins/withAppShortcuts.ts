import fs from 'node:fs'
import path from 'node:path'

import { type ConfigPlugin, IOSConfig, withAppDelegate, withPlugins } from 'expo/config-plugins'

const SOURCE_PATH = path.join(__dirname, '../targets/app/EarshotAppShortcuts.swift')
const LAUNCH_STATEMENT = 'return super.application(application, didFinishLaunchingWithOptions:'
const OBSERVE_STATEMENT = 'EarshotAppShortcuts.observeProfiles()'

const withProviderSource: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: path.basename(SOURCE_PATH),
    contents: fs.readFileSync(SOURCE_PATH, 'utf8'),
    overwrite: true,
  })

const withProfileObserver: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults
    if (!contents.includes(LAUNCH_STATEMENT)) {
      throw new Error(`AppDelegate.swift lacks the statement "${LAUNCH_STATEMENT}"`)
    }
    if (!contents.includes(OBSERVE_STATEMENT)) {
      mod.modResults.contents = contents.replace(
        LAUNCH_STATEMENT,
        `${OBSERVE_STATEMENT}\n    ${LAUNCH_STATEMENT}`,
      )
    }
    return mod
  })

/** Compiles the Siri phrases into the iOS app target: Xcode does not extract them from a pod. */
const withAppShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withProviderSource, withProfileObserver])

export default withAppShortcuts
