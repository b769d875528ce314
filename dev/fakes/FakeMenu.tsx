import { type ReactElement, useState } from 'react'
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native'

import type { MenuProps } from '@/services/system'
import { useColors } from '@/theme/useColors'

/** A `button` that opens a list of `menuitem`s. */
export function FakeMenu({ accessibilityLabel, items, children }: MenuProps): ReactElement {
  const colors = useColors()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Pressable role="button" aria-label={accessibilityLabel} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      <Modal transparent visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <Pressable style={StyleSheet.absoluteFill} onPress={() => setIsOpen(false)} />
        <View role="menu" style={[styles.menu, { backgroundColor: colors.fill }]}>
          {items.map(({ title, onSelect }) => (
            <Pressable
              key={title}
              role="menuitem"
              style={styles.item}
              onPress={() => {
                setIsOpen(false)
                onSelect()
              }}
            >
              <Text style={[styles.title, { color: colors.primary }]}>{title}</Text>
            </Pressable>
          ))}
        </View>
      </Modal>
    </>
  )
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    top: 44,
    right: 12,
    width: 220,
    paddingVertical: 6,
    borderRadius: 14,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.25)',
  },
  item: { justifyContent: 'center', minHeight: 44, paddingHorizontal: 16 },
  title: { fontSize: 17 },
})
