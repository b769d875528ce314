import { AndroidConfig } from 'expo/config-plugins'

import { listPermissions } from './support/androidManifest'
import { openProject } from './support/nativeProject'

const project = openProject('release')

describe('iOS', () => {
  const permissionTexts = Object.entries(project.readInfoPlist()).filter(([key]) =>
    key.endsWith('UsageDescription'),
  )

  it('declares only the permissions that the app uses', () => {
    expect(permissionTexts.map(([key]) => key).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ])
  })

  it.each(permissionTexts)("replaces the library's default text for %s", (_key, text) => {
    expect(text).not.toContain('$(PRODUCT_NAME)')
  })

  describe.each(['ios/Earshot', 'targets/widgets'])('the privacy manifest in %s', (directory) => {
    const privacyManifest = project.readPlist(`${directory}/PrivacyInfo.xcprivacy`)

    it('declares no tracking and no collected data', () => {
      expect(privacyManifest).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
      })
    })

    it("gives the reason for the app group's user defaults", () => {
      expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
      })
    })
  })
})

describe('Android', () => {
  it("declares only the permissions that the app uses in the app's manifest", async () => {
    const manifest = await openProject('development').readManifest()

    expect(listPermissions(manifest).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ])
  })

  it('turns backups off', async () => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(await project.readManifest())

    expect($['android:allowBackup']).toBe('false')
  })
})
