import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { rowStyles } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { useIsLargeText } from '@/components/ui/useIsLargeText'
import type { Profile } from '@/features/profiles/profile'
import { ProfileAvatar } from '@/features/profiles/ProfileAvatar'
import { getHost } from '@/lib/urls'
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens'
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

function RowIndicator({ isSelected }: Pick<ProfileRowProps, 'isSelected'>): ReactElement {
  const colors = useColors()
  if (isSelected === undefined) return <ChevronRight color={colors.tertiary} size={18} />
  if (!isSelected) return <View style={[styles.radio, { borderColor: colors.tertiary }]} />
  return (
    <View style={[styles.radio, { backgroundColor: colors.primary, borderColor: colors.primary }]}>
      <Check color={colors.inverse} size={14} strokeWidth={3} />
    </View>
  )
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
  const hasDemoMark = profile.isDemo && profile.name !== 'Demo'
  const marks = [...(isDefault ? ['Default'] : []), ...(hasDemoMark ? ['Demo'] : [])]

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
      style={({ pressed }) => [rowStyles.row, pressed && { backgroundColor: colors.fill }]}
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
        <Text
          variant="smallMono"
          tone="secondary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          numberOfLines={isLargeText ? 2 : 1}
        >
          {host}
        </Text>
      </View>
      <RowIndicator isSelected={isSelected} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  title: { alignItems: 'center', columnGap: 6, flexDirection: 'row' },
  wrappedTitle: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  radio: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    height: 22,
    justifyContent: 'center',
    width: 22,
  },
  mark: { borderRadius: RADIUS.full, paddingHorizontal: SPACING.sm, paddingVertical: 1 },
})
