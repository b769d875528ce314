import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { getTint, MAX_CHROME_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import type { Profile } from './profile'
import { ProfileSymbolIcon } from './ProfileSymbolIcon'
import { useProfileColor } from './useProfileColor'

interface ProfileChipProps {
  profile: Pick<Profile, 'name' | 'color' | 'symbol'>
  /** `active` is solid and named, `inactive` is a tinted symbol, and `tag` is tinted and named. */
  variant: 'active' | 'inactive' | 'tag'
}

export function ProfileChip({ profile, variant }: ProfileChipProps): ReactElement {
  const colors = useColors()
  const color = useProfileColor(profile.color)
  const contentColor = variant === 'active' ? colors.inverse : color

  return (
    <View
      style={[
        styles.chip,
        styles[variant],
        { backgroundColor: variant === 'active' ? color : getTint(color) },
      ]}
    >
      <ProfileSymbolIcon
        color={contentColor}
        size={variant === 'tag' ? 16 : 19}
        symbol={profile.symbol}
      />
      {variant !== 'inactive' && (
        <Text
          variant={variant === 'tag' ? 'smallLabel' : 'label'}
          tone={variant === 'active' ? 'inverse' : 'primary'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          numberOfLines={1}
          style={styles.name}
        >
          {profile.name}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  active: {
    gap: SPACING.sm,
    height: TOUCH_TARGET,
    maxWidth: 184,
    paddingLeft: 14,
    paddingRight: SPACING.md,
  },
  inactive: { height: TOUCH_TARGET, width: TOUCH_TARGET },
  tag: { flexShrink: 1, gap: 6, minHeight: 32, paddingLeft: 10, paddingRight: 12 },
  name: { flexShrink: 1 },
})
