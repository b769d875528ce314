import { COLORS } from '@/theme/tokens'

import { openProject } from './support/nativeProject'

const ANDROID_RESOURCES = 'android/app/src/main/res'

describe.each(['release', 'development'] as const)('the %s build on iOS', (name) => {
  const project = openProject(name)

  it('targets iOS 17', () => {
    const target = project.readXcodeTarget('Earshot')

    expect(Number(target.getDefaultBuildSetting('IPHONEOS_DEPLOYMENT_TARGET'))).toBe(17)
  })

  it('adopts the scene lifecycle', () => {
    expect(project.readInfoPlist()).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication',
    )
  })

  it('has audio as its only background mode', () => {
    expect(project.readInfoPlist().UIBackgroundModes).toEqual(['audio'])
  })
})

describe('appearance', () => {
  const project = openProject('release')

  it('follows the system appearance on iOS', () => {
    expect(project.readInfoPlist().UIUserInterfaceStyle).toBe('Automatic')
  })

  it('runs on iPhone and iPad', () => {
    const target = project.readXcodeTarget('Earshot')

    expect(target.getDefaultBuildSetting('TARGETED_DEVICE_FAMILY')).toBe('1,2')
  })

  it('supports all four orientations on iOS', () => {
    expect(project.readInfoPlist().UISupportedInterfaceOrientations).toHaveLength(4)
  })

  it.each(['dark', 'tinted'])('has a %s iOS icon', (appearance) => {
    const contents = project.readText(
      'ios/Earshot/Images.xcassets/AppIcon.appiconset/Contents.json',
    )

    expect(contents).toContain(`"value": "${appearance}"`)
  })

  it('has a monochrome Android icon', () => {
    const icon = project.readText(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)

    expect(icon).toContain('<monochrome')
  })

  describe.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ] as const)('the %s Android theme', (scheme, directory) => {
    const colors = project.readText(`${ANDROID_RESOURCES}/${directory}/colors.xml`)

    it('draws the splash screen on the chrome color', () => {
      expect(colors).toContain(`"splashscreen_background">${COLORS[scheme].chrome}<`)
    })

    it('uses the primary color as its accent', () => {
      expect(colors).toContain(`"colorAccent">${COLORS[scheme].primary}<`)
    })
  })
})
