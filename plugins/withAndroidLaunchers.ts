import fs from 'node:fs/promises'
import path from 'node:path'

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins'

const LINK_ACTIVITY = 'app.earshot.shortcuts.LinkActivity'

function isLinkFilter(filter: AndroidConfig.Manifest.ManifestIntentFilter): boolean {
  return (filter.action ?? []).some(({ $ }) => $['android:name'] === 'android.intent.action.VIEW')
}

/** Moves the URL schemes from MainActivity to LinkActivity, whose comment gives the reason. */
const withLinkActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults)
    const filters = mainActivity['intent-filter'] ?? []
    mainActivity['intent-filter'] = filters.filter((filter) => !isLinkFilter(filter))
    application.activity = [
      ...(application.activity ?? []).filter(({ $ }) => $['android:name'] !== LINK_ACTIVITY),
      {
        $: { 'android:name': LINK_ACTIVITY, 'android:exported': 'true' },
        'intent-filter': filters.filter(isLinkFilter),
      },
    ]
    return mod
  })

// Generated, because targetPackage accepts neither a resource nor a manifest placeholder.
function createShortcutsXml(packageName: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="start_voice_chat"
    android:icon="@drawable/shortcut_voice_chat"
    android:shortcutShortLabel="@string/launcher_voice_chat"
    android:shortcutLongLabel="@string/launcher_start_voice_chat">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="earshot://chat?voice=1"
      android:targetPackage="${packageName}"
      android:targetClass="${LINK_ACTIVITY}" />
  </shortcut>
</shortcuts>
`
}

const withShortcutsFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const packageName = mod.android?.package
      if (!packageName) throw new Error('android.package is required for shortcuts.xml')
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      await fs.mkdir(directory, { recursive: true })
      await fs.writeFile(path.join(directory, 'shortcuts.xml'), createShortcutsXml(packageName))
      return mod
    },
  ])

const withShortcutsMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    // Expo's ManifestActivity type lacks the meta-data element.
    const mainActivity: AndroidConfig.Manifest.ManifestActivity & {
      'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[]
    } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults)
    mainActivity['meta-data'] = [
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ]
    return mod
  })

/** The parts of modules/shortcuts that depend on MainActivity or on the package name. */
const withAndroidLaunchers: ConfigPlugin = (config) =>
  withPlugins(config, [withLinkActivity, withShortcutsFile, withShortcutsMetadata])

export default withAndroidLaunchers
