import { type ReactElement, useEffect, useRef } from 'react'
import { type ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { FormScrollView } from '@/components/ui/FormScrollView'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useReduceMotion } from '@/components/ui/useReduceMotion'
import { ProfileChip } from '@/features/profiles/ProfileChip'
import { SPACING } from '@/theme/tokens'

import { AppearanceSection } from './AppearanceSection'
import { ManagementSections, type ManagementSectionsProps } from './ManagementSections'
import { getProfileName } from './profileDraft'
import { ServerSection, type ServerSectionProps } from './ServerSection'
import { SignInSection, type SignInSectionProps } from './SignInSection'

export interface ProfileFormProps extends ServerSectionProps, SignInSectionProps {
  /** Null for a profile that has not been saved yet. */
  management: ManagementSectionsProps | null
  /** Set anew by each refused save, to bring that section's errors into view. */
  invalidSection: { name: 'server' | 'signIn' } | null
  isSaving: boolean
  onSave(): void
  onClose(): void
}

export function ProfileForm({
  management,
  invalidSection,
  isSaving,
  onSave,
  onClose,
  ...props
}: ProfileFormProps): ReactElement {
  const { draft, mode, onChange } = props
  const isMotionReduced = useReduceMotion()
  const scrollViewRef = useRef<ScrollView>(null)
  const signInOffsetRef = useRef(0)

  useEffect(() => {
    if (!invalidSection) return
    scrollViewRef.current?.scrollTo({
      y: invalidSection.name === 'server' ? 0 : signInOffsetRef.current,
      animated: !isMotionReduced,
    })
  }, [invalidSection, isMotionReduced])

  return (
    <FormScrollView ref={scrollViewRef}>
      <ScreenHeader
        title={mode === 'new' ? 'Add server' : 'Edit profile'}
        action={<Button isBusy={isSaving} label="Save" onPress={onSave} size="compact" />}
        onClose={onClose}
      />
      <View aria-hidden style={styles.preview}>
        <ProfileChip
          profile={{ ...draft, name: getProfileName(draft) || 'New profile' }}
          variant="active"
        />
      </View>
      <ServerSection {...props} />
      <AppearanceSection draft={draft} onChange={onChange} />
      <View
        onLayout={({ nativeEvent }) => {
          signInOffsetRef.current = nativeEvent.layout.y
        }}
      >
        <SignInSection {...props} />
      </View>
      {management && <ManagementSections {...management} />}
    </FormScrollView>
  )
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingTop: SPACING.sm },
})
