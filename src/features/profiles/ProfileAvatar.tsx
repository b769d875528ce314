import type { ReactElement } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { getTint } from '@/theme/tokens'

import type { Profile } from './profile'
import { ProfileSymbolIcon } from './ProfileSymbolIcon'
import { useProfileColor } from './useProfileColor'

interface ProfileAvatarProps {
  profile: Pick<Profile, 'color' | 'symbol'>
  size: number
}

export function ProfileAvatar({ profile, size }: ProfileAvatarProps): ReactElement {
  const color = useProfileColor(profile.color)
  return (
    <IconTile backgroundColor={getTint(color)} size={size}>
      <ProfileSymbolIcon color={color} size={Math.round(size * 0.54)} symbol={profile.symbol} />
    </IconTile>
  )
}
