import { COLORS } from '@/theme/tokens'

import { openProject } from './support/nativeProject'
import { readSourceFile } from './support/sourceFiles'

const APP_GROUPS_KEY = 'com.apple.security.application-groups'

describe.each([
  { name: 'release', bundleId: 'com.example.earshot' },
  { name: 'development', bundleId: 'app.earshot.client.dev' },
] as const)('the $name build', ({ name, bundleId }) => {
  const project = openProject(name)
  const appTarget = project.readXcodeTarget('Earshot')
  const widgetTarget = project.readXcodeTarget('EarshotWidgets')

  it('registers the earshot and app schemes', () => {
    expect(project.readInfoPlist().CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: expect.arrayContaining(['earshot', 'app']) },
    ])
  })

  it('builds the widget extension with the app', () => {
    const dependencyNames = appTarget.props.dependencies.map(
      ({ props }) => props.target?.props.name,
    )

    expect(dependencyNames).toEqual(['EarshotWidgets'])
  })

  it("derives the extension's bundle id as ProfileStore expects", () => {
    expect(widgetTarget.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      `${bundleId}.widgets`,
    )
  })

  it.each(['IPHONEOS_DEPLOYMENT_TARGET', 'MARKETING_VERSION'] as const)(
    "gives the extension the app's %s",
    (setting) => {
      expect(widgetTarget.getDefaultBuildSetting(setting)).toBe(
        appTarget.getDefaultBuildSetting(setting),
      )
    },
  )

  it.each([
    'ios/Earshot/Earshot.entitlements',
    'ios/.targets/EarshotWidgets/generated.entitlements',
  ])('lists the app group in %s', (filePath) => {
    expect(project.readPlist(filePath)[APP_GROUPS_KEY]).toEqual([`group.${bundleId}`])
  })

  it('compiles the App Intents into the app target', () => {
    const appMemberships = widgetTarget.props.fileSystemSynchronizedGroups
      ?.flatMap(({ props }) => props.exceptions ?? [])
      .find(({ props }) => 'target' in props && props.target.uuid === appTarget.uuid)

    expect(appMemberships?.props.membershipExceptions).toContain('_shared/LaunchIntents.swift')
  })

  it('compiles the Siri phrases into the app target', () => {
    const fileNames = appTarget
      .getSourcesBuildPhase()
      .props.files.map(({ props }) => props.fileRef?.props.name)

    expect(fileNames).toContain('EarshotAppShortcuts.swift')
  })

  it("updates Siri's profile names from launch on", () => {
    expect(project.readText('ios/Earshot/AppDelegate.swift')).toContain(
      'EarshotAppShortcuts.observeProfiles()',
    )
  })
})

// The pod and the Xcode targets share no Swift module, so each side declares these strings.
it.each([
  ['launcherProfiles', 'ShortcutsModule.swift', 'widgets/_shared/LauncherProfile.swift'],
  ['EarshotProfilesPublished', 'ShortcutsModule.swift', 'app/EarshotAppShortcuts.swift'],
  ['EarshotIntentLink', 'LinkAppDelegateSubscriber.swift', 'widgets/_shared/ChatLink.swift'],
])('uses the name %s in both %s and %s', (name, moduleFile, targetFile) => {
  expect(readSourceFile(`modules/shortcuts/ios/${moduleFile}`)).toContain(`"${name}"`)
  expect(readSourceFile(`targets/${targetFile}`)).toContain(`"${name}"`)
})

it.each(['chrome', 'surface', 'primary', 'secondary', 'tertiary', 'inverse'] as const)(
  "draws the widgets with the app's %s color",
  (token) => {
    expect(readSourceFile('targets/widgets/Theme.swift')).toContain(
      `${token} = Color(light: "${COLORS.light[token]}", dark: "${COLORS.dark[token]}")`,
    )
  },
)
