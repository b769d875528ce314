import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import type { ComponentProps, ReactElement } from 'react'

import { Footnote } from '@/components/ui/Footnote'
import { Row } from '@/components/ui/Row'
import { Section } from '@/components/ui/Section'
import { TextFieldRow } from '@/components/ui/TextFieldRow'
import { getHost } from '@/lib/urls'

import { type DraftErrors, getProfileName, type ProfileDraft } from './profileDraft'
import type { ServerCheckState } from './useServerCheck'

type FootnoteProps = ComponentProps<typeof Footnote>

const CHECK_FOOTNOTES: Record<ServerCheckState['status'], FootnoteProps> = {
  checking: { icon: CircleDashed, text: 'Checking the server…' },
  found: { icon: CircleCheck, tone: 'success', text: 'LibreChat found' },
  moved: {
    icon: CircleAlert,
    tone: 'warning',
    text: 'This address forwards to another one. Voice and automatic sign-in only work there.',
  },
  notLibreChat: {
    icon: CircleAlert,
    tone: 'warning',
    text: 'No LibreChat found here, or it’s behind another sign-in. You can still save.',
  },
  unreachable: {
    icon: CircleAlert,
    tone: 'warning',
    text: 'Can’t reach this server right now. Check the address, or save it anyway.',
  },
}

const HINT_FOOTNOTE = { text: 'The address you open LibreChat at in your browser.' }
const DEMO_FOOTNOTE = {
  text: 'A third party runs this public demo, so its address can’t be changed.',
}

export interface ServerSectionProps {
  draft: ProfileDraft
  errors: DraftErrors
  mode: 'new' | 'edit' | 'demo'
  serverCheck: ServerCheckState | null
  onChange(changes: Partial<ProfileDraft>): void
  /** The address field lost focus, or was replaced by `url`. */
  onUrlCommitted(url: string): void
}

export function ServerSection({
  draft,
  errors,
  mode,
  serverCheck,
  onChange,
  onUrlCommitted,
}: ServerSectionProps): ReactElement {
  const defaultFootnote = mode === 'demo' ? DEMO_FOOTNOTE : HINT_FOOTNOTE
  const footnote = serverCheck ? CHECK_FOOTNOTES[serverCheck.status] : defaultFootnote

  return (
    <Section footer={!errors.url && <Footnote {...footnote} />}>
      <TextFieldRow
        label="Name"
        autoCapitalize="words"
        errorMessage={errors.name}
        onChangeText={(name) => onChange({ name })}
        placeholder={getProfileName({ ...draft, name: '' }) || 'Optional'}
        value={draft.name}
      />
      <TextFieldRow
        label="Address"
        autoFocus={mode === 'new'}
        errorMessage={errors.url}
        inputMode="url"
        isMonospaced
        onBlur={() => onUrlCommitted(draft.url)}
        onChangeText={(url) => onChange({ url })}
        placeholder="chat.example.com"
        readOnly={mode === 'demo'}
        textContentType="URL"
        value={draft.url}
      />
      {serverCheck?.status === 'moved' && (
        <Row
          icon={CornerDownRight}
          label={`Use ${getHost(serverCheck.url)}`}
          onPress={() => {
            onChange({ url: serverCheck.url })
            onUrlCommitted(serverCheck.url)
          }}
        />
      )}
    </Section>
  )
}
