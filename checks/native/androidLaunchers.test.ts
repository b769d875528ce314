import { AndroidConfig } from 'expo/config-plugins'

import { PROFILE_SYMBOLS } from '@/features/profiles/profileSymbols'
import { COLORS } from '@/theme/tokens'

import { listActionHandlers, listComponents } from './support/androidManifest'
import { openProject } from './support/nativeProject'

const LINK_ACTIVITY = 'app.earshot.shortcuts.LinkActivity'
const RESOURCES = 'modules/shortcuts/android/src/main/res'

const project = openProject('release')

describe('links', () => {
  it('sends links to LinkActivity and never to MainActivity', async () => {
    const manifest = await project.readManifest()

    expect(listActionHandlers(manifest, 'android.intent.action.VIEW')).toEqual([LINK_ACTIVITY])
  })

  it('registers the earshot and app schemes', async () => {
    const schemes = listComponents(await project.readManifest())
      .flatMap((component) => component['intent-filter'] ?? [])
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $['android:scheme'])

    expect(schemes).toEqual(['earshot', 'app'])
  })
})

it.each([
  ['android.appwidget.action.APPWIDGET_UPDATE', ['.StartVoiceChatWidget', '.OpenProfileWidget']],
  ['android.appwidget.action.APPWIDGET_CONFIGURE', ['.WidgetSettingsActivity']],
  ['android.service.quicksettings.action.QS_TILE', ['.VoiceChatTileService']],
  ['android.intent.action.ASSIST', ['.LinkActivity']],
])('handles %s in %j', async (action, expectedComponents) => {
  const manifest = await project.readManifest('shortcuts')

  expect(listActionHandlers(manifest, action)).toEqual(expectedComponents)
})

describe('the static launcher shortcut', () => {
  it('is declared on MainActivity', async () => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(await project.readManifest())

    expect(mainActivity).toHaveProperty('meta-data', [
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ])
  })

  it.each([
    'android:data="earshot://chat?voice=1"',
    'android:targetPackage="com.example.earshot"',
    `android:targetClass="${LINK_ACTIVITY}"`,
  ])('has the intent attribute %s', (attribute) => {
    expect(project.readText('android/app/src/main/res/xml/shortcuts.xml')).toContain(attribute)
  })
})

it.each(Object.values(PROFILE_SYMBOLS))('ships the drawable $androidDrawable', (symbol) => {
  expect(project.hasFile(`${RESOURCES}/drawable/${symbol.androidDrawable}.xml`)).toBe(true)
})

describe.each([
  ['light', 'values'],
  ['dark', 'values-night'],
] as const)('the %s widgets', (scheme, directory) => {
  it.each(['chrome', 'surface', 'primary', 'secondary', 'tertiary', 'inverse'] as const)(
    "use the app's %s color",
    (token) => {
      expect(project.readText(`${RESOURCES}/${directory}/colors.xml`)).toContain(
        `"launcher_${token}">${COLORS[scheme][token]}<`,
      )
    },
  )
})
