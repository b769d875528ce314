import type { ReactElement } from 'react'

import { Footnote } from '@/components/ui/Footnote'
import { FormScrollView } from '@/components/ui/FormScrollView'
import { Row } from '@/components/ui/Row'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { Section } from '@/components/ui/Section'

import licenses from './notices.json'

export function NoticesView({ onOpenUrl }: { onOpenUrl(url: string): void }): ReactElement {
  return (
    <FormScrollView>
      <ScreenHeader title="Open-source notices" />
      {licenses.map(({ id, name, url, text, notices }) => (
        <Section key={id} title={name} footer={text && <Footnote text={text} />}>
          {notices.map((notice) => (
            <Row key={notice.name} label={notice.name} description={`© ${notice.copyright}`} />
          ))}
          <Row indicator="external" label="Read the license" onPress={() => onOpenUrl(url)} />
        </Section>
      ))}
    </FormScrollView>
  )
}
