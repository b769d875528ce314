import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { type ComponentProps, type ReactElement, useState } from 'react'

import { useColors } from '@/theme/useColors'

import { IconButton } from './IconButton'
import { TextFieldRow } from './TextFieldRow'

type SecretFieldRowProps = Omit<ComponentProps<typeof TextFieldRow>, 'trailing' | 'secureTextEntry'>

export function SecretFieldRow(props: SecretFieldRowProps): ReactElement {
  const colors = useColors()
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <TextFieldRow
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          color={colors.secondary}
          icon={isRevealed ? EyeOff : Eye}
          label={`${isRevealed ? 'Hide' : 'Show'} ${props.label}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  )
}
