import type { ReactElement } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

import { useColors } from '@/theme/useColors'

import { IconTile } from './IconTile'

export function AppMark({ size }: { size: number }): ReactElement {
  const colors = useColors()
  return (
    <IconTile size={size} backgroundColor={colors.primary}>
      <Svg height={size * 0.7} viewBox="0 0 24 24" width={size * 0.7}>
        <Circle cx={6.5} cy={12} fill={colors.inverse} r={2.6} />
        <Path
          d="M12 7.4a6.6 6.6 0 0 1 0 9.2M16.2 4a11.8 11.8 0 0 1 0 16"
          fill="none"
          stroke={colors.inverse}
          strokeLinecap="round"
          strokeWidth={2.4}
        />
      </Svg>
    </IconTile>
  )
}
