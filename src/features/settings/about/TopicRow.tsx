import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconTile } from '@/components/ui/IconTile'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

export interface Topic {
  icon: LucideIcon
  title: string
  text: string
}

/** A row of a `Section` that holds a short paragraph. */
export function TopicRow({ icon: Icon, title, text }: Topic): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.row}>
      <IconTile backgroundColor={colors.fill} size={36}>
        <Icon color={colors.primary} size={18} />
      </IconTile>
      <View style={styles.texts}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text variant="secondary" tone="secondary">
          {text}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: SPACING.md },
  texts: { flex: 1, gap: 2 },
})
