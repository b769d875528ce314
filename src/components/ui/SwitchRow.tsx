import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import { Row } from './Row'
import { Switch, type SwitchProps } from './Switch'

interface SwitchRowProps extends SwitchProps {
  icon?: LucideIcon
  description?: string
}

export function SwitchRow({ icon, description, ...props }: SwitchRowProps): ReactElement {
  return (
    <Row
      icon={icon}
      label={props.label}
      description={description}
      isDisabled={props.isDisabled}
      trailing={<Switch {...props} />}
    />
  )
}
