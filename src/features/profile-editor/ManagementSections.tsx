import Eraser from 'lucide-react-native/icons/eraser'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import { Footnote } from '@/components/ui/Footnote'
import { Row } from '@/components/ui/Row'
import { Section } from '@/components/ui/Section'

export interface ManagementSectionsProps {
  voiceLink: string
  onShareLink(): void
  onClearSiteData(): void
  onDelete(): void
}

/** What can be done with a profile that has been saved. */
export function ManagementSections({
  voiceLink,
  onShareLink,
  onClearSiteData,
  onDelete,
}: ManagementSectionsProps): ReactElement {
  return (
    <>
      <Section
        title="Automation"
        footer={
          <Footnote text="Opens this profile and starts listening, from any shortcut or NFC tag." />
        }
      >
        <Row icon={Share} label="Share link" description={voiceLink} onPress={onShareLink} />
      </Section>
      <Section>
        <Row icon={Eraser} label="Clear site data" onPress={onClearSiteData} />
        <Row icon={Trash} isDestructive label="Delete profile" onPress={onDelete} />
      </Section>
    </>
  )
}
