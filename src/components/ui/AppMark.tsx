import type { ReactElement } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

import { useColors } from '@/theme/useColors'

import { IconTile } from './IconTile'

export function AppMark({ size }: { size: number }): ReactElement {
  const colors = useColors()
  return (
    <IconTile size={size} backgroundColor={colors.primary}>
      <Svg height={size * 0.7} viewBox="0 0 24 24" width={size * 0.7}>
        <Circle cx={5.6} cy={12} fill={colors.inverse} r={2.4} />
        <Path
          d="M11.3 7.9a6.6 6.6 0 0 1 0 8.2M16.5 4.5a12.6 12.6 0 0 1 0 15"
          fill="none"
          stroke={colors.inverse}
          strokeLinecap="round"
          strokeWidth={2.2}
        />
      </Svg>
    </IconTile>
  )
}
