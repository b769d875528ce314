import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

interface SearchFieldProps {
  label: string
  query: string
  onQueryChange(query: string): void
}

export function SearchField({ label, query, onQueryChange }: SearchFieldProps): ReactElement {
  const colors = useColors()
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Search color={colors.secondary} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onQueryChange}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        style={[styles.input, { color: colors.primary }]}
        value={query}
      />
      {query !== '' && (
        <IconButton
          color={colors.secondary}
          icon={X}
          label="Clear search"
          onPress={() => onQueryChange('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  input: {
    flex: 1,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})
