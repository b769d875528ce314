import AudioLines from 'lucide-react-native/icons/audio-lines'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Code from 'lucide-react-native/icons/code'
import EyeOff from 'lucide-react-native/icons/eye-off'
import KeyRound from 'lucide-react-native/icons/key-round'
import Server from 'lucide-react-native/icons/server'
import Unlink from 'lucide-react-native/icons/unlink'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppMark } from '@/components/ui/AppMark'
import { FormScrollView } from '@/components/ui/FormScrollView'
import { Row } from '@/components/ui/Row'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/theme/tokens'

import { TopicRow } from './TopicRow'

interface AboutViewProps {
  appVersion: string
  onOpenNotices(): void
}

export function AboutView({ appVersion, onOpenNotices }: AboutViewProps): ReactElement {
  return (
    <FormScrollView>
      <ScreenHeader title="About" />
      <View style={styles.header}>
        <AppMark size={64} />
        <Text role="heading" variant="heading" style={styles.name}>
          Earshot
        </Text>
        <Text selectable variant="smallMono" tone="secondary">
          Version {appVersion}
        </Text>
      </View>
      <Section title="Privacy">
        <TopicRow
          icon={EyeOff}
          title="No account, ads or tracking"
          text="Your chats go straight to the server you entered. Nothing passes through us, and there are no analytics."
        />
        <TopicRow
          icon={AudioLines}
          title="Your voice stays with you"
          text="Speech is handled on this phone, unless you choose online recognition, an online voice or an outside provider."
        />
        <TopicRow
          icon={KeyRound}
          title="Logins are kept safe"
          text="Saved logins and keys are kept in this phone’s secure storage, and go only to the address you saved them for."
        />
      </Section>
      <Section title="Terms of use">
        <TopicRow
          icon={BadgeCheck}
          title="Free for private use"
          text="Private, non-commercial use costs nothing. For work, confirm commercial use once under License, or request a company license."
        />
        <TopicRow
          icon={Server}
          title="Servers have their own operators"
          text="Whoever runs a server is responsible for it and its content, including the answers you read and hear."
        />
        <TopicRow
          icon={Unlink}
          title="An unofficial app"
          text="Earshot is not affiliated with or endorsed by the LibreChat project."
        />
      </Section>
      <Section>
        <Row
          icon={Code}
          indicator="disclosure"
          label="Open-source notices"
          onPress={onOpenNotices}
        />
      </Section>
    </FormScrollView>
  )
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 2 },
  name: { marginTop: SPACING.sm },
})
