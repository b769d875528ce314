import Grip from 'lucide-react-native/icons/grip'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Link from 'lucide-react-native/icons/link'
import Lock from 'lucide-react-native/icons/lock'
import Mic from 'lucide-react-native/icons/mic'
import ToggleRight from 'lucide-react-native/icons/toggle-right'
import Workflow from 'lucide-react-native/icons/workflow'
import type { ReactElement } from 'react'

import { Footnote } from '@/components/ui/Footnote'
import { FormScrollView } from '@/components/ui/FormScrollView'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { Section } from '@/components/ui/Section'

import { type Topic, TopicRow } from './TopicRow'

const LINK_TOPIC: Topic = {
  icon: Link,
  title: 'Your own automations',
  text: 'Every profile has a link that opens it. Edit the profile to share its link.',
}

// The quoted names and phrases are declared in targets/ and modules/shortcuts.
const TOPICS: Record<'ios' | 'android', Record<'tap' | 'automation', Topic[]>> = {
  ios: {
    tap: [
      {
        icon: LayoutGrid,
        title: 'Home Screen',
        text: 'Touch and hold the Home Screen, add a widget and search for Earshot. Hold an “Open profile” widget to choose its profile.',
      },
      {
        icon: Lock,
        title: 'Lock Screen',
        text: 'Touch and hold the Lock Screen, customise it, then tap below the clock and choose Earshot.',
      },
      {
        icon: ToggleRight,
        title: 'Control Center',
        text: 'On iOS 18 or later, open Control Center, tap + and add “Start voice chat” or “Open profile”.',
      },
    ],
    automation: [
      {
        icon: Mic,
        title: 'Siri',
        text: 'Say “Talk to Earshot”. For a profile named Work, say “Talk to Work in Earshot”.',
      },
      {
        icon: Workflow,
        title: 'Shortcuts and the Action button',
        text: 'The Shortcuts app has Earshot’s “Start app” and “Open profile” actions.',
      },
      LINK_TOPIC,
    ],
  },
  android: {
    tap: [
      {
        icon: LayoutGrid,
        title: 'Home screen',
        text: 'Touch and hold the home screen, tap Widgets and find Earshot. “Open profile” asks which profile to open.',
      },
      {
        icon: ToggleRight,
        title: 'Quick Settings',
        text: 'Swipe down twice from the top, tap the pencil and add the “Voice chat” tile.',
      },
      {
        icon: Grip,
        title: 'App icon',
        text: 'Touch and hold the Earshot icon for “Start voice chat” and your profiles. Drag one out to keep it.',
      },
    ],
    automation: [
      {
        icon: Mic,
        title: 'Digital assistant',
        text: 'In your phone’s default apps, choose Earshot as the digital assistant. The assistant gesture then starts a voice chat.',
      },
      LINK_TOPIC,
    ],
  },
}

export function ShortcutsView({ platform }: { platform: keyof typeof TOPICS }): ReactElement {
  const { tap, automation } = TOPICS[platform]
  return (
    <FormScrollView>
      <ScreenHeader title="Widgets and shortcuts" />
      <Section
        title="With one tap"
        footer={<Footnote text="“Start voice chat” uses your default profile." />}
      >
        {tap.map((topic) => (
          <TopicRow key={topic.title} {...topic} />
        ))}
      </Section>
      <Section title="Assistants and automations">
        {automation.map((topic) => (
          <TopicRow key={topic.title} {...topic} />
        ))}
      </Section>
    </FormScrollView>
  )
}
