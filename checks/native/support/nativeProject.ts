import fs from 'node:fs'
import path from 'node:path'

import { PBXNativeTarget, XcodeProject } from '@bacons/xcode'
import plist from '@expo/plist'
import { AndroidConfig } from 'expo/config-plugins'

import { getOutputPath } from './commands'

/** The car flag is on in `release` and off in `development`. */
export type ProjectName = 'release' | 'development'

/** The output of `expo prebuild`. Paths are relative to the project's root. */
export interface NativeProject {
  hasFile(filePath: string): boolean
  readText(filePath: string): string
  readPlist(filePath: string): Record<string, unknown>
  readInfoPlist(): Record<string, unknown>
  readEntitlements(): Record<string, unknown>
  readXcodeTarget(name: string): PBXNativeTarget
  /** The app's manifest or a local module's. Gradle merges them only when it builds. */
  readManifest(moduleName?: string): Promise<AndroidConfig.Manifest.AndroidManifest>
}

export function openProject(name: ProjectName): NativeProject {
  const resolvePath = (filePath: string): string => path.join(getOutputPath(name), filePath)
  const readText = (filePath: string): string => fs.readFileSync(resolvePath(filePath), 'utf8')
  const readPlist = (filePath: string): Record<string, unknown> => plist.parse(readText(filePath))

  return {
    hasFile: (filePath) => fs.existsSync(resolvePath(filePath)),
    readText,
    readPlist,
    readInfoPlist: () => readPlist('ios/Earshot/Info.plist'),
    readEntitlements: () => readPlist('ios/Earshot/Earshot.entitlements'),

    readXcodeTarget(targetName) {
      const project = XcodeProject.open(resolvePath('ios/Earshot.xcodeproj/project.pbxproj'))
      const target = project.rootObject.props.targets.find(({ props }) => props.name === targetName)
      if (!PBXNativeTarget.is(target)) throw new Error(`${name} has no target ${targetName}`)
      return target
    },

    readManifest(moduleName) {
      const directory = moduleName ? `modules/${moduleName}/android` : 'android/app'
      const manifestPath = resolvePath(`${directory}/src/main/AndroidManifest.xml`)
      return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)
    },
  }
}
