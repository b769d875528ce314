import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Section } from '@/components/ui/Section'
import { SliderRow } from '@/components/ui/SliderRow'
import { SpringPressable } from '@/components/ui/SpringPressable'
import { MAX_ZOOM_PERCENT, MIN_ZOOM_PERCENT } from '@/features/profiles/profile'
import { PROFILE_COLORS } from '@/features/profiles/profileColors'
import { ProfileSymbolIcon } from '@/features/profiles/ProfileSymbolIcon'
import { PROFILE_SYMBOL_NAMES, PROFILE_SYMBOLS } from '@/features/profiles/profileSymbols'
import { useProfileColor } from '@/features/profiles/useProfileColor'
import { getTint, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens'
import { useAppearance, useColors } from '@/theme/useColors'

import type { ProfileDraft } from './profileDraft'

const ZOOM_RANGE = { minimum: MIN_ZOOM_PERCENT, maximum: MAX_ZOOM_PERCENT, step: 5 }
const EIGHT_COLUMN_MIN_WIDTH = 8 * TOUCH_TARGET + 2 * SPACING.md

interface GridOptionProps {
  label: string
  isSelected: boolean
  onPress(): void
  children: ReactNode
}

function GridOption({ label, isSelected, onPress, children }: GridOptionProps): ReactElement {
  const width = useWindowDimensions().width >= EIGHT_COLUMN_MIN_WIDTH ? '12.5%' : '25%'
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.option, { width }]}
    >
      {children}
    </SpringPressable>
  )
}

interface AppearanceSectionProps {
  draft: ProfileDraft
  onChange(changes: Partial<ProfileDraft>): void
}

export function AppearanceSection({ draft, onChange }: AppearanceSectionProps): ReactElement {
  const colors = useColors()
  const appearance = useAppearance()
  const accentColor = useProfileColor(draft.color)

  return (
    <Section title="Appearance">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {PROFILE_COLORS.map((color) => {
          const isSelected = color.light === draft.color
          return (
            <GridOption
              key={color.light}
              label={color.label}
              isSelected={isSelected}
              onPress={() => onChange({ color: color.light })}
            >
              <View style={[styles.ring, isSelected && { borderColor: accentColor }]}>
                <View style={[styles.swatch, { backgroundColor: color[appearance] }]} />
              </View>
            </GridOption>
          )
        })}
      </View>
      <View role="radiogroup" aria-label="Symbol" style={styles.grid}>
        {PROFILE_SYMBOL_NAMES.map((symbol) => {
          const isSelected = symbol === draft.symbol
          return (
            <GridOption
              key={symbol}
              label={PROFILE_SYMBOLS[symbol].label}
              isSelected={isSelected}
              onPress={() => onChange({ symbol })}
            >
              <View
                style={[styles.symbol, isSelected && { backgroundColor: getTint(accentColor) }]}
              >
                <ProfileSymbolIcon
                  color={isSelected ? accentColor : colors.secondary}
                  size={20}
                  symbol={symbol}
                />
              </View>
            </GridOption>
          )
        })}
      </View>
      <SliderRow
        label="Zoom"
        color={accentColor}
        onValueChange={(zoom) => onChange({ zoom })}
        range={ZOOM_RANGE}
        value={draft.zoom}
        valueText={`${draft.zoom}%`}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 3, paddingVertical: 6 },
  option: { alignItems: 'center', height: TOUCH_TARGET, justifyContent: 'center' },
  ring: { borderColor: 'transparent', borderRadius: RADIUS.full, borderWidth: 2, padding: 2 },
  swatch: { borderRadius: RADIUS.full, height: 26, width: 26 },
  symbol: {
    alignItems: 'center',
    borderRadius: RADIUS.sm,
    height: 36,
    justifyContent: 'center',
    width: 36,
  },
})
