import { listComponents, listPermissions } from './support/androidManifest'
import { openProject } from './support/nativeProject'
import { readSourceFile } from './support/sourceFiles'

describe.each(['release', 'development'] as const)('the %s project', (projectName) => {
  const project = openProject(projectName)

  it('has the audio background mode', () => {
    expect(project.readInfoPlist().UIBackgroundModes).toContain('audio')
  })

  it('may record audio on Android', async () => {
    expect(listPermissions(await project.readManifest())).toContain(
      'android.permission.RECORD_AUDIO',
    )
  })

  it("omits expo-audio's own foreground services", async () => {
    expect(JSON.stringify(await project.readManifest())).not.toContain('expo.modules.audio')
  })
})

describe('the Android module', () => {
  const project = openProject('release')

  it('declares a private service for the microphone and playback', async () => {
    const components = listComponents(await project.readManifest('voice-session'))

    expect(components.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'app.earshot.voicesession.VoiceSessionService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'microphone|mediaPlayback',
      },
    ])
  })

  it.each([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MICROPHONE',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
  ])('requests %s', async (permission) => {
    const permissions = listPermissions(await project.readManifest('voice-session'))

    expect(permissions).toContain(`android.permission.${permission}`)
  })

  it.each(['index.ts', 'android/src/main/java/app/earshot/voicesession/BackgroundExecution.kt'])(
    'has the Headless JS task key in %s',
    (filePath) => {
      expect(readSourceFile(`modules/voice-session/${filePath}`)).toMatch(
        /HEADLESS_TASK_KEY = ['"]EarshotVoiceSession['"]/,
      )
    },
  )
})
