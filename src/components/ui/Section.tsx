import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/theme/tokens'

import { Card } from './Card'
import { Divider } from './Divider'
import { Text } from './Text'

interface SectionProps {
  title?: string
  /** Usually a `Footnote`. */
  footer?: ReactNode
  /** The rows. A divider separates each direct child from the next. */
  children: ReactNode
}

export function Section({ title, footer, children }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="smallLabel" tone="secondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.md },
})
