import Plus from 'lucide-react-native/icons/plus'
import Server from 'lucide-react-native/icons/server'
import { type ReactElement, useEffect, useRef } from 'react'
import type { FlatList } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Footnote } from '@/components/ui/Footnote'
import { MessageView } from '@/components/ui/MessageView'
import { Row } from '@/components/ui/Row'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { Section } from '@/components/ui/Section'
import { useReduceMotion } from '@/components/ui/useReduceMotion'
import { LicenseRow } from '@/features/license/LicenseRow'
import { getDefaultProfile, type Profile } from '@/features/profiles/profile'

import { CardList } from '../CardList'

import { listMoves } from './profileMoves'
import { ProfileRow } from './ProfileRow'
import { ReorderBar } from './ReorderBar'

/** Exists while the list is in its reorder mode. */
export interface ReorderState {
  /** The profile that the reorder bar moves. */
  selectedProfileId: string | null
}

interface ProfileListViewProps {
  profiles: Profile[]
  licenseStatusLabel: string
  reorderState: ReorderState | null
  onReorderStateChange(reorderState: ReorderState | null): void
  onMove(profile: Profile, targetIndex: number): void
  onEdit(profileId: string): void
  onAdd(): void
  onOpenLicense(): void
}

export function ProfileListView({
  profiles,
  licenseStatusLabel,
  reorderState,
  onReorderStateChange,
  onMove,
  onEdit,
  onAdd,
  onOpenLicense,
}: ProfileListViewProps): ReactElement {
  const listRef = useRef<FlatList<Profile>>(null)
  const isMotionReduced = useReduceMotion()
  const defaultProfile = getDefaultProfile(profiles)
  const selectedIndex = profiles.findIndex(({ id }) => id === reorderState?.selectedProfileId)
  const selectedProfile = profiles[selectedIndex]

  useEffect(() => {
    if (selectedIndex === -1) return
    listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    })
  }, [selectedIndex, isMotionReduced])

  if (!defaultProfile) {
    return (
      <>
        <ScreenHeader title="Profiles" />
        <MessageView
          icon={Server}
          tone="secondary"
          title="No profiles yet"
          message="A profile is one server with its own sign-in. Add as many as you like."
          primaryAction={{ label: 'Add server', onPress: onAdd }}
        />
      </>
    )
  }

  const modeButton = reorderState ? (
    <Button label="Done" size="compact" onPress={() => onReorderStateChange(null)} />
  ) : (
    <Button
      label="Reorder"
      size="compact"
      variant="secondary"
      onPress={() => onReorderStateChange({ selectedProfileId: null })}
    />
  )
  // Above the profiles, so that they are in reach however long the list is.
  const actions = (
    <Section>
      <Row icon={Plus} label="Add server" onPress={onAdd} />
      <LicenseRow statusLabel={licenseStatusLabel} onPress={onOpenLicense} />
    </Section>
  )

  return (
    <>
      <ScreenHeader title="Profiles" action={profiles.length > 1 ? modeButton : undefined} />
      <CardList
        ref={listRef}
        items={profiles}
        keyExtractor={({ id }) => id}
        ListFooterComponent={
          <Footnote text="The first of your own servers is the default. Widgets, shortcuts and your voice assistant start there." />
        }
        ListHeaderComponent={
          reorderState ? (
            <Footnote text="Select a profile, then move it with the buttons below." />
          ) : (
            actions
          )
        }
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        renderRow={(profile, index) => (
          <ProfileRow
            profile={profile}
            isDefault={profile === defaultProfile}
            isSelected={reorderState ? profile === selectedProfile : undefined}
            moves={listMoves(profiles, index)}
            onMove={(targetIndex) => onMove(profile, targetIndex)}
            onPress={() =>
              reorderState
                ? onReorderStateChange({ selectedProfileId: profile.id })
                : onEdit(profile.id)
            }
          />
        )}
      />
      {reorderState && (
        <ReorderBar
          moves={listMoves(profiles, selectedIndex)}
          onMove={(targetIndex) => selectedProfile && onMove(selectedProfile, targetIndex)}
        />
      )}
    </>
  )
}
