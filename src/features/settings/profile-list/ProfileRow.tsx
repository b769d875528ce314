import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Circle from 'lucide-react-native/icons/circle'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { rowStyles } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { useIsLargeText } from '@/components/ui/useIsLargeText'
import type { Profile } from '@/features/profiles/profile'
import { ProfileAvatar } from '@/features/profiles/ProfileAvatar'
import { getHost } from '@/lib/urls'
import { RADIUS, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { MOVE_LABELS, type ProfileMove } from './profileMoves'

interface ProfileRowProps {
  profile: Profile
  isDefault: boolean
  /** Defined only while the list is being reordered. */
  isSelected?: boolean
  /** Offered as screen reader actions. */
  moves: ProfileMove[]
  onMove(targetIndex: number): void
  onPress(): void
}

export function ProfileRow({
  profile,
  isDefault,
  isSelected,
  moves,
  onMove,
  onPress,
}: ProfileRowProps): ReactElement {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const host = getHost(profile.url)
  const marks = [...(isDefault ? ['Default'] : []), ...(profile.isDemo ? ['Demo'] : [])]
  const SelectionIcon = isSelected ? CircleDot : Circle
  const TrailingIcon = isSelected === undefined ? ChevronRight : SelectionIcon

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      accessibilityActions={moves.map(({ name }) => ({ name, label: MOVE_LABELS[name] }))}
      aria-checked={isSelected}
      aria-label={[profile.name, host, ...marks].join(', ')}
      onAccessibilityAction={({ nativeEvent }) => {
        const move = moves.find(({ name }) => name === nativeEvent.actionName)
        if (move) onMove(move.targetIndex)
      }}
      onPress={onPress}
      style={({ pressed }) => [
        rowStyles.row,
        (pressed || isSelected) && { backgroundColor: colors.hairline },
      ]}
    >
      <ProfileAvatar profile={profile} size={40} />
      <View style={styles.texts}>
        <View style={[styles.title, isLargeText && styles.wrappedTitle]}>
          <Text variant="label" numberOfLines={isLargeText ? 3 : 1} style={styles.name}>
            {profile.name}
          </Text>
          {marks.map((mark) => (
            <View key={mark} style={[styles.mark, { backgroundColor: colors.fill }]}>
              <Text variant="caption" tone="secondary">
                {mark}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="smallMono" tone="secondary" numberOfLines={isLargeText ? 2 : 1}>
          {host}
        </Text>
      </View>
      <TrailingIcon
        color={isSelected ? colors.primary : colors.tertiary}
        size={isSelected === undefined ? 18 : 20}
      />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  title: { alignItems: 'center', columnGap: 6, flexDirection: 'row' },
  wrappedTitle: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  mark: { borderRadius: RADIUS.full, paddingHorizontal: SPACING.sm, paddingVertical: 1 },
})
