import { type Href, Link, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/theme/tokens'

import { FIXTURES } from '../fixtures'

/** The fixture that the `fixture` parameter names, or else a link to each one. */
export default function GalleryScreen(): ReactElement {
  const { fixture = '' } = useLocalSearchParams<{ fixture?: string }>()
  const Fixture = FIXTURES[fixture]
  if (Fixture) {
    return (
      <View testID="fixture" style={styles.fixture}>
        <Fixture />
      </View>
    )
  }

  return (
    <ScrollView testID="fixture-list" contentContainerStyle={styles.list}>
      <ScreenHeader title="Gallery" />
      {Object.keys(FIXTURES).map((name) => (
        <Link key={name} push href={`/gallery?fixture=${encodeURIComponent(name)}` as Href}>
          <Text>{name}</Text>
        </Link>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fixture: { flex: 1 },
  list: { gap: SPACING.md, padding: SPACING.md },
})
