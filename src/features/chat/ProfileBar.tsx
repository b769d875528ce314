import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useEffect, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { EDGE_FADE_WIDTH, EdgeFade } from '@/components/ui/EdgeFade'
import { IconButton } from '@/components/ui/IconButton'
import { SpringPressable } from '@/components/ui/SpringPressable'
import { useReduceMotion } from '@/components/ui/useReduceMotion'
import type { Profile } from '@/features/profiles/profile'
import { ProfileChip } from '@/features/profiles/ProfileChip'
import { SPACING, TOUCH_TARGET } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

const CHIP_STRIDE = TOUCH_TARGET + SPACING.sm
const EDIT_ACTIONS = [{ name: 'edit', label: 'Edit profile' }]

interface ProfileBarButtonProps {
  profile: Profile
  isActive: boolean
  onSelect(profileId: string): void
  onEdit(profileId: string): void
}

function ProfileBarButton({
  profile,
  isActive,
  onSelect,
  onEdit,
}: ProfileBarButtonProps): ReactElement {
  return (
    <SpringPressable
      role="tab"
      aria-label={profile.name}
      aria-selected={isActive}
      accessibilityActions={EDIT_ACTIONS}
      onAccessibilityAction={() => onEdit(profile.id)}
      onLongPress={() => onEdit(profile.id)}
      onPress={() => onSelect(profile.id)}
    >
      <ProfileChip profile={profile} variant={isActive ? 'active' : 'inactive'} />
    </SpringPressable>
  )
}

interface ProfileBarProps extends Pick<ProfileBarButtonProps, 'onSelect' | 'onEdit'> {
  profiles: Profile[]
  activeProfileId: string
  onAdd(): void
}

export function ProfileBar({
  profiles,
  activeProfileId,
  onSelect,
  onEdit,
  onAdd,
}: ProfileBarProps): ReactElement {
  const colors = useColors()
  const isMotionReduced = useReduceMotion()
  const scrollViewRef = useRef<ScrollView>(null)
  const activeIndex = profiles.findIndex(({ id }) => id === activeProfileId)
  // Only the active chip is wider than the stride. One chip stays visible before it.
  const activeOffset = Math.max(0, activeIndex - 1) * CHIP_STRIDE

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: activeOffset, animated: !isMotionReduced })
  }, [activeOffset, isMotionReduced])

  return (
    <View style={styles.bar}>
      <View style={styles.scrollArea}>
        <ScrollView
          ref={scrollViewRef}
          role="tablist"
          aria-label="Profiles"
          contentContainerStyle={styles.chips}
          horizontal
          onLayout={() => scrollViewRef.current?.scrollTo({ x: activeOffset, animated: false })}
          showsHorizontalScrollIndicator={false}
        >
          {profiles.map((profile) => (
            <ProfileBarButton
              key={profile.id}
              isActive={profile.id === activeProfileId}
              profile={profile}
              onEdit={onEdit}
              onSelect={onSelect}
            />
          ))}
        </ScrollView>
        <EdgeFade />
      </View>
      <IconButton
        backgroundColor={colors.fill}
        color={colors.secondary}
        icon={Plus}
        label="Add server"
        onPress={onAdd}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs, paddingRight: 12, paddingTop: SPACING.sm },
  scrollArea: { flex: 1 },
  chips: { gap: SPACING.sm, paddingLeft: 12, paddingRight: EDGE_FADE_WIDTH },
})
