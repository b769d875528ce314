import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins'

const CARPLAY_ENTITLEMENT = 'com.apple.developer.carplay-voice-based-conversation'
const CAR_APP_SERVICE = 'app.earshot.car.EarshotCarAppService'
/** Android Auto has no category for assistants; this one permits list and pane templates. */
const CAR_APP_CATEGORY = 'androidx.car.app.category.IOT'
/** The first level with `ConstraintManager`, which gives the row limit. */
const MIN_CAR_API_LEVEL = '2'

const FACTORY_ASSIGNMENT = '    reactNativeFactory = factory\n'
const RUNTIME_STARTUP = `
    // Expo starts React Native only for a window scene. This starts it for the CarPlay scene, without
    // a root view. The factory keeps one host, so the scene that connects second attaches to it.
    _ = NotificationCenter.default.addObserver(
      forName: Notification.Name("EarshotCarConnected"), object: nil, queue: .main
    ) { _ in
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }
`

interface SceneManifest {
  UISceneConfigurations: Record<string, Record<string, string>[]>
}

const withCarPlayEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults[CARPLAY_ENTITLEMENT] = true
    return mod
  })

const withCarPlayScene: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const phoneManifest = mod.modResults.UIApplicationSceneManifest as SceneManifest | undefined
    if (!phoneManifest) {
      throw new Error(
        'UIApplicationSceneManifest is missing. Mods run in reverse order: list withCar before ' +
          'expo-build-properties, and set ios.enableSceneSupport.',
      )
    }
    // CarPlay needs multiple scenes. On an iPad that would allow a second window and React tree.
    mod.modResults['UIApplicationSceneManifest~ipad'] = { ...phoneManifest }
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        ...phoneManifest.UISceneConfigurations,
        CPTemplateApplicationSceneSessionRoleApplication: [
          {
            UISceneClassName: 'CPTemplateApplicationScene',
            UISceneConfigurationName: 'CarPlay',
            UISceneDelegateClassName: 'EarshotCarSceneDelegate',
          },
        ],
      },
    }
    return mod
  })

const withCarPlayColdStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults
    if (!contents.includes(FACTORY_ASSIGNMENT)) {
      throw new Error(`AppDelegate.swift lacks the line "${FACTORY_ASSIGNMENT.trim()}"`)
    }
    if (!contents.includes(RUNTIME_STARTUP)) {
      mod.modResults.contents = contents.replace(
        FACTORY_ASSIGNMENT,
        FACTORY_ASSIGNMENT + RUNTIME_STARTUP,
      )
    }
    return mod
  })

const withAndroidAuto: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest
    const application = getMainApplicationOrThrow(mod.modResults)
    addMetaDataItemToMainApplication(
      application,
      'com.google.android.gms.car.application',
      '@xml/automotive_app_desc',
      'resource',
    )
    addMetaDataItemToMainApplication(
      application,
      'androidx.car.app.minCarApiLevel',
      MIN_CAR_API_LEVEL,
    )
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== CAR_APP_SERVICE),
      {
        $: { 'android:name': CAR_APP_SERVICE, 'android:exported': 'true' },
        'intent-filter': [
          {
            action: [{ $: { 'android:name': 'androidx.car.app.CarAppService' } }],
            category: [{ $: { 'android:name': CAR_APP_CATEGORY } }],
          },
        ],
      },
    ]
    return mod
  })

/** Declares modules/car to CarPlay and Android Auto. Without this plugin no car connects. */
const withCar: ConfigPlugin = (config) =>
  withPlugins(config, [
    withCarPlayEntitlement,
    withCarPlayScene,
    withCarPlayColdStart,
    withAndroidAuto,
  ])

export default withCar
