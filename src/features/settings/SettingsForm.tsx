import Info from 'lucide-react-native/icons/info'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Server from 'lucide-react-native/icons/server'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { FormScrollView } from '@/components/ui/FormScrollView'
import { Row } from '@/components/ui/Row'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { Section } from '@/components/ui/Section'
import { LicenseRow } from '@/features/license/LicenseRow'
import type { Profile } from '@/features/profiles/profile'
import { ProfileAvatar } from '@/features/profiles/ProfileAvatar'
import { SPACING } from '@/theme/tokens'

import { ListeningSection, type ListeningSectionProps } from './ListeningSection'
import { SecuritySection, type SecuritySectionProps } from './SecuritySection'
import { SpeechOutputSection, type SpeechOutputSectionProps } from './SpeechOutputSection'

const MAX_AVATAR_COUNT = 3

interface SettingsFormProps {
  profiles: Profile[]
  licenseStatusLabel: string
  appVersion: string
  speechOutput: SpeechOutputSectionProps
  listening: ListeningSectionProps
  security: SecuritySectionProps
  onOpenPage(page: 'profiles' | 'license' | 'shortcuts' | 'about'): void
  onClose(): void
}

function formatProfileCount(profileCount: number): string {
  if (profileCount === 0) return 'No profiles yet'
  return profileCount === 1 ? '1 profile' : `${profileCount} profiles`
}

export function SettingsForm({
  profiles,
  licenseStatusLabel,
  appVersion,
  speechOutput,
  listening,
  security,
  onOpenPage,
  onClose,
}: SettingsFormProps): ReactElement {
  const avatars = (
    <View style={styles.avatars}>
      {profiles.slice(0, MAX_AVATAR_COUNT).map((profile) => (
        <ProfileAvatar key={profile.id} profile={profile} size={28} />
      ))}
    </View>
  )

  return (
    <FormScrollView>
      <ScreenHeader title="Settings" onClose={onClose} />
      <Section title="Profiles">
        <Row
          icon={Server}
          indicator="disclosure"
          label={formatProfileCount(profiles.length)}
          leading={profiles.length > 0 ? avatars : undefined}
          onPress={() => onOpenPage('profiles')}
        />
        <LicenseRow statusLabel={licenseStatusLabel} onPress={() => onOpenPage('license')} />
      </Section>
      <SpeechOutputSection {...speechOutput} />
      <ListeningSection {...listening} />
      <SecuritySection {...security} />
      <Section>
        <Row
          icon={LayoutGrid}
          indicator="disclosure"
          label="Widgets and shortcuts"
          onPress={() => onOpenPage('shortcuts')}
        />
        <Row
          icon={Info}
          indicator="disclosure"
          label="About"
          value={appVersion}
          onPress={() => onOpenPage('about')}
        />
      </Section>
    </FormScrollView>
  )
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', gap: SPACING.xs },
})
