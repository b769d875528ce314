import type { ReactElement, Ref } from 'react'
import { FlatList, type FlatListProps, Platform, StyleSheet, View } from 'react-native'

import { Divider } from '@/components/ui/Divider'
import { useContentStyle } from '@/components/ui/useContentStyle'
import { useKeyboardInset } from '@/components/ui/useKeyboardInset'
import { RADIUS, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

interface CardListProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'keyExtractor'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onScrollToIndexFailed'
> {
  ref?: Ref<FlatList<Item>>
  items: Item[]
  renderRow(item: Item, index: number): ReactElement
}

/** A virtualized list whose rows look like those of a `Section`. */
export function CardList<Item>({
  items,
  renderRow,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const colors = useColors()
  const contentStyle = useContentStyle()
  const keyboardInset = useKeyboardInset()
  return (
    <FlatList
      {...listProps}
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={contentStyle}
      data={items}
      initialNumToRender={20}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponentStyle={styles.footer}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            { backgroundColor: colors.surface },
            index === 0 && styles.firstCell,
            index === items.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item, index)}
        </View>
      )}
      // An edge-to-edge Android window is not resized for the keyboard.
      style={Platform.OS === 'android' && { marginBottom: keyboardInset }}
    />
  )
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  footer: { marginTop: SPACING.sm },
  cell: { borderCurve: 'continuous', overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  lastCell: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
})
