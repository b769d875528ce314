import type { AndroidConfig } from 'expo/config-plugins'

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest

interface Component {
  $: Record<string, string | undefined>
  'intent-filter'?: AndroidConfig.Manifest.ManifestIntentFilter[]
}

/** The activities, services and receivers. */
export function listComponents({ manifest }: AndroidManifest): Component[] {
  const { activity = [], service = [], receiver = [] } = manifest.application?.[0] ?? {}
  return [...activity, ...service, ...receiver]
}

/** The names of the components that have an intent filter for `action`. */
export function listActionHandlers(manifest: AndroidManifest, action: string): unknown[] {
  return listComponents(manifest)
    .filter((component) =>
      (component['intent-filter'] ?? [])
        .flatMap((filter) => filter.action ?? [])
        .some(({ $ }) => $['android:name'] === action),
    )
    .map(({ $ }) => $['android:name'])
}

/** Omits the entries that only remove a library's permission. */
export function listPermissions({ manifest }: AndroidManifest): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'])
}
