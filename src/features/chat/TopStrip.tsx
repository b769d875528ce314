import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { StatusDot } from '@/components/ui/StatusDot'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/components/ui/useAnnouncement'
import { useServices } from '@/services/services'
import { MAX_CHROME_FONT_SCALE, SPACING, TOUCH_TARGET } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import type { PageStatus } from './pageStatus'

interface TopStripProps {
  host: string
  status: PageStatus
  onReload(): void
  onEditProfile(): void
  onOpenSettings(): void
}

export function TopStrip({
  host,
  status,
  onReload,
  onEditProfile,
  onOpenSettings,
}: TopStripProps): ReactElement {
  const { Menu } = useServices().system
  const colors = useColors()
  useAnnouncement(status.isLabelVisible ? status.label : null)

  return (
    <View style={styles.strip}>
      <View accessible aria-label={`${host}, ${status.label}`} style={styles.status}>
        <StatusDot tone={status.tone} />
        {/* The end of a host says whose it is, so a long one loses its start. */}
        <Text
          variant="smallMono"
          tone="secondary"
          ellipsizeMode="head"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          numberOfLines={1}
          style={styles.host}
        >
          {host}
        </Text>
        {status.isLabelVisible && (
          <Text variant="caption" tone="tertiary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {status.label}
          </Text>
        )}
      </View>
      <Menu
        accessibilityLabel="Menu"
        items={[
          { title: 'Reload', sfSymbol: 'arrow.clockwise', onSelect: onReload },
          { title: 'Edit profile', sfSymbol: 'pencil', onSelect: onEditProfile },
          { title: 'Settings', sfSymbol: 'gearshape', onSelect: onOpenSettings },
        ]}
      >
        <View style={styles.menuButton}>
          <Ellipsis color={colors.secondary} size={22} />
        </View>
      </Menu>
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { alignItems: 'center', flexDirection: 'row', paddingLeft: 20, paddingRight: SPACING.xs },
  status: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.sm },
  host: { flexShrink: 1 },
  menuButton: { alignItems: 'center', height: TOUCH_TARGET, justifyContent: 'center', width: 52 },
})
