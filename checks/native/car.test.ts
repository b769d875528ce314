import { listActionHandlers, listComponents } from './support/androidManifest'
import { openProject } from './support/nativeProject'
import { readSourceFile } from './support/sourceFiles'

const ENTITLEMENT = 'com.apple.developer.carplay-voice-based-conversation'
const CARPLAY_ROLE = 'CPTemplateApplicationSceneSessionRoleApplication'
const SCENE_DELEGATE = 'EarshotCarSceneDelegate'
const CAR_SERVICE_ACTION = 'androidx.car.app.CarAppService'
const APP_DELEGATE_PATH = 'ios/Earshot/AppDelegate.swift'

const PHONE_SCENE = {
  UIWindowSceneSessionRoleApplication: [
    expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
  ],
}
const SINGLE_SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: PHONE_SCENE,
}

describe('with the car flag on', () => {
  const project = openProject('release')

  it('has the CarPlay entitlement', () => {
    expect(project.readEntitlements()[ENTITLEMENT]).toBe(true)
  })

  it('declares the CarPlay scene beside the phone scene', () => {
    expect(project.readInfoPlist().UIApplicationSceneManifest).toEqual({
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        ...PHONE_SCENE,
        [CARPLAY_ROLE]: [expect.objectContaining({ UISceneDelegateClassName: SCENE_DELEGATE })],
      },
    })
  })

  it('defines the scene delegate under its declared name', () => {
    expect(readSourceFile('modules/car/ios/CarSceneDelegate.swift')).toContain(
      `@objc(${SCENE_DELEGATE})`,
    )
  })

  it('keeps the iPad at one window', () => {
    expect(project.readInfoPlist()['UIApplicationSceneManifest~ipad']).toEqual(
      SINGLE_SCENE_MANIFEST,
    )
  })

  it('starts JavaScript for a scene without a window', () => {
    expect(project.readText(APP_DELEGATE_PATH)).toContain('initializeReactHost(')
  })

  it('observes the notification that the scene delegate posts', () => {
    const expectedName = 'Notification.Name("EarshotCarConnected")'

    expect(project.readText(APP_DELEGATE_PATH)).toContain(expectedName)
    expect(readSourceFile('modules/car/ios/CarSceneDelegate.swift')).toContain(expectedName)
  })

  it('exports the car service', async () => {
    const manifest = await project.readManifest()

    const [serviceName] = listActionHandlers(manifest, CAR_SERVICE_ACTION)

    expect(serviceName).toBe('app.earshot.car.EarshotCarAppService')
    expect(listComponents(manifest).map(({ $ }) => $)).toContainEqual({
      'android:name': serviceName,
      'android:exported': 'true',
    })
  })

  it.each([
    {
      'android:name': 'com.google.android.gms.car.application',
      'android:resource': '@xml/automotive_app_desc',
    },
    { 'android:name': 'androidx.car.app.minCarApiLevel', 'android:value': '2' },
  ])('declares the metadata %j', async (attributes) => {
    const { manifest } = await project.readManifest()

    expect(manifest.application?.[0]?.['meta-data']).toContainEqual({ $: attributes })
  })
})

describe('with the car flag off', () => {
  const project = openProject('development')

  it('has no CarPlay entitlement', () => {
    expect(Object.keys(project.readEntitlements())).not.toContain(ENTITLEMENT)
  })

  it('declares only the phone scene', () => {
    expect(project.readInfoPlist().UIApplicationSceneManifest).toEqual(SINGLE_SCENE_MANIFEST)
  })

  it("leaves React Native's start to the phone scene", () => {
    expect(project.readText(APP_DELEGATE_PATH)).not.toContain('initializeReactHost(')
  })

  it("has no car service or metadata in the app's manifest", async () => {
    expect(JSON.stringify(await project.readManifest())).not.toMatch(/\.car\./)
  })

  it("declares nothing in the module's manifest", async () => {
    const { manifest } = await project.readManifest('car')

    expect(manifest.application).toBeUndefined()
  })
})
