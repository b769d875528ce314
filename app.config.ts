import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const DEFAULT_BUNDLE_ID = 'app.earshot.client'
const DEFAULT_DEMO_URL = 'https://chat.librechat.ai'
const DEVELOPMENT_LICENSE_EMAIL = 'licenses@earshot.test'

// The values of src/theme/tokens.ts: Expo's config loader cannot import a TypeScript module.
const CHROME_COLOR = { light: '#f5f5f5', dark: '#0a0a0a' }
const PRIMARY_COLOR = { light: '#262626', dark: '#f5f5f5' }

const PERMISSION_TEXTS = {
  NSMicrophoneUsageDescription: 'Earshot listens to your questions during a voice chat.',
  NSSpeechRecognitionUsageDescription:
    'Earshot turns what you say into text and sends it to your chat server.',
  NSFaceIDUsageDescription: 'Earshot unlocks your saved logins with Face ID.',
  NSCameraUsageDescription: 'Take a photo to attach to a chat.',
  NSPhotoLibraryUsageDescription: 'Choose photos to attach to a chat.',
  NSPhotoLibraryAddUsageDescription: 'Save pictures from a chat to your photos.',
  NSLocalNetworkUsageDescription: 'Earshot connects to chat servers on your home or work network.',
}

/** The required-reason APIs that the app, React Native and the Expo modules call. */
const ACCESSED_API_REASONS = {
  // The app's own settings, and the profile list that it shares with the widgets.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
}

interface BuildSettings {
  bundleId: string
  buildNumber: number
  appleTeamId: string | undefined
  demoUrl: string
  licenseEmail: string
  isCarEnabled: boolean
}

function parseChoice(
  name: string,
  value: string | undefined,
  choices: string[],
): string | undefined {
  if (value && !choices.includes(value)) {
    throw new Error(`${name} must be one of ${choices.join(', ')}, got "${value}"`)
  }
  return value || undefined
}

function readLicenseEmail(isRelease: boolean): string {
  const email = process.env.EARSHOT_LICENSE_EMAIL || (isRelease ? '' : DEVELOPMENT_LICENSE_EMAIL)
  if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) {
    throw new Error(
      `EARSHOT_LICENSE_EMAIL must be the mail address for company license requests, got "${email}". ` +
        'Set it for a release build, or set EARSHOT_VARIANT=development.',
    )
  }
  return email
}

function readDemoUrl(): string {
  const url = process.env.EARSHOT_DEMO_URL || DEFAULT_DEMO_URL
  if (!URL.canParse(url) || new URL(url).protocol !== 'https:') {
    throw new Error(`EARSHOT_DEMO_URL must be an https URL, got "${url}"`)
  }
  return url
}

function readBuildNumber(): number {
  const value = process.env.EARSHOT_BUILD_NUMBER || '1'
  if (!/^[1-9]\d*$/.test(value)) {
    throw new Error(`EARSHOT_BUILD_NUMBER must be a positive integer, got "${value}"`)
  }
  return Number(value)
}

function readBuildSettings(): BuildSettings {
  const variant = parseChoice('EARSHOT_VARIANT', process.env.EARSHOT_VARIANT, [
    'release',
    'development',
  ])
  const isRelease = variant !== 'development'
  const bundleId = process.env.EARSHOT_BUNDLE_ID || DEFAULT_BUNDLE_ID
  const carFlag = parseChoice('EARSHOT_CAR', process.env.EARSHOT_CAR, ['0', '1'])
  return {
    bundleId: isRelease ? bundleId : `${bundleId}.dev`,
    buildNumber: readBuildNumber(),
    appleTeamId: process.env.EARSHOT_APPLE_TEAM_ID || undefined,
    demoUrl: readDemoUrl(),
    licenseEmail: readLicenseEmail(isRelease),
    // Signing fails without Apple's CarPlay entitlement, which a developer's account may lack.
    isCarEnabled: carFlag ? carFlag === '1' : isRelease,
  }
}

export default function createAppConfig(): ExpoConfig {
  const { bundleId, buildNumber, appleTeamId, demoUrl, licenseEmail, isCarEnabled } =
    readBuildSettings()
  return {
    name: 'Earshot',
    slug: 'earshot',
    version,
    platforms: ['ios', 'android'],
    scheme: ['earshot', 'app'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR.light,
    icon: './assets/images/icon-light.png',
    ios: {
      bundleIdentifier: bundleId,
      buildNumber: String(buildNumber),
      appleTeamId,
      deploymentTarget: '17.0',
      supportsTablet: true,
      icon: {
        light: './assets/images/icon-light.png',
        dark: './assets/images/icon-dark.png',
        tinted: './assets/images/icon-tinted.png',
      },
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [`group.${bundleId}`] },
      infoPlist: { ...PERMISSION_TEXTS, UIBackgroundModes: ['audio'] },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
          NSPrivacyAccessedAPIType: type,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: bundleId,
      versionCode: buildNumber,
      // A backup would carry the servers' session cookies off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: PRIMARY_COLOR.light,
      },
      // Expo's template and expo-file-system declare these.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      // Mods run in reverse order, and this one extends the scene manifest of the next.
      ...(isCarEnabled ? ['./plugins/withCar'] : []),
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-router', { root: 'app', sitemap: false }],
      // modules/voice-session owns the background audio service.
      ['expo-audio', { enableBackgroundPlayback: false }],
      'expo-speech-recognition',
      'expo-secure-store',
      'expo-local-authentication',
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-light.png',
          imageWidth: 96,
          backgroundColor: CHROME_COLOR.light,
          dark: { image: './assets/images/splash-dark.png', backgroundColor: CHROME_COLOR.dark },
        },
      ],
      './plugins/withHomeNetworks',
      ['./plugins/withAndroidAccentColor', PRIMARY_COLOR],
      './plugins/withAndroidLaunchers',
      './plugins/withAppShortcuts',
      '@bacons/apple-targets',
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { demoUrl, licenseEmail },
  }
}
