import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { Footnote } from '@/components/ui/Footnote'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { CardList } from '../CardList'

import { filterOptions, type Option } from './options'
import { SearchField } from './SearchField'

export interface SearchProps {
  query: string
  onQueryChange(query: string): void
}

interface OptionListProps extends SearchProps {
  /** Null while they load. */
  options: Option[] | null
  selectedId: string | null
  searchLabel: string
  footnote: string
  renderLeading?(option: Option): ReactNode
  onSelect(id: string | null): void
}

/** A searchable list with one selected option. */
export function OptionList({
  options,
  selectedId,
  searchLabel,
  footnote,
  query,
  renderLeading,
  onQueryChange,
  onSelect,
}: OptionListProps): ReactElement {
  const colors = useColors()
  const matchingOptions = filterOptions(options ?? [], query)
  const emptyContent = options ? (
    <Text tone="secondary" style={styles.empty}>
      Nothing matches “{query.trim()}”. Check the spelling or try a shorter search.
    </Text>
  ) : (
    <ActivityIndicator accessibilityLabel="Loading" color={colors.secondary} style={styles.empty} />
  )

  return (
    <CardList
      items={matchingOptions}
      keyExtractor={({ id }) => id ?? 'automatic'}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={matchingOptions.length > 0 ? <Footnote text={footnote} /> : null}
      ListHeaderComponent={
        <SearchField label={searchLabel} query={query} onQueryChange={onQueryChange} />
      }
      renderRow={(option) => (
        <Row
          label={option.label}
          description={option.description}
          leading={renderLeading?.(option)}
          isSelected={option.id === selectedId}
          onPress={() => onSelect(option.id)}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({
  empty: { padding: SPACING.xl, textAlign: 'center' },
})
