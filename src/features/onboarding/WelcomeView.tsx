import AudioLines from 'lucide-react-native/icons/audio-lines'
import Plus from 'lucide-react-native/icons/plus'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppMark } from '@/components/ui/AppMark'
import { Button } from '@/components/ui/Button'
import { CellWaveform } from '@/components/ui/CellWaveform'
import { IconTile } from '@/components/ui/IconTile'
import { Text } from '@/components/ui/Text'
import { useIsLargeText } from '@/components/ui/useIsLargeText'
import { useIsShortWindow } from '@/components/ui/useIsShortWindow'
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

const HIGHLIGHTS = [
  {
    icon: ShieldCheck,
    title: 'Private by design',
    text: 'No account, no tracking. Your chats go only to the server you enter.',
  },
  {
    icon: AudioLines,
    title: 'Talk, hands-free',
    text: 'Hear answers as they arrive, with the screen locked or in the car.',
  },
]

interface WelcomeViewProps {
  onAddServer(): void
  onTryDemo(): void
}

export function WelcomeView({ onAddServer, onTryDemo }: WelcomeViewProps): ReactElement {
  const colors = useColors()
  const { top, bottom } = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const isLargeText = useIsLargeText()
  const isTwoColumns = useIsShortWindow()
  const isTablet = Math.min(width, height) >= 600
  const hasIllustration = height >= 640 && !isLargeText

  return (
    <View style={[styles.screen, { backgroundColor: colors.chrome, paddingTop: top }]}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          isTwoColumns && styles.twoColumnContent,
          { paddingBottom: Math.max(bottom, SPACING.md) },
        ]}
      >
        <View
          style={[
            styles.introduction,
            isTwoColumns && styles.column,
            isTablet && styles.tabletIntroduction,
          ]}
        >
          <View style={styles.brand}>
            <AppMark size={32} />
            <Text variant="heading">Earshot</Text>
          </View>
          {hasIllustration && (
            <CellWaveform
              color={colors.primary}
              emptyColor={colors.fill}
              halfRowCount={height >= 780 ? 4 : 2}
              motion="still"
            />
          )}
          <Text
            role="heading"
            variant="display"
            style={styles.headline}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            Your own AI server, within earshot.
          </Text>
          <View style={styles.highlights}>
            {HIGHLIGHTS.map(({ icon: Icon, title, text }) => (
              <View key={title} style={styles.highlight}>
                <IconTile backgroundColor={colors.fill} size={36}>
                  <Icon color={colors.primary} size={18} />
                </IconTile>
                <View style={styles.column}>
                  <Text variant="label">{title}</Text>
                  <Text variant="secondary" tone="secondary">
                    {text}
                  </Text>
                </View>
              </View>
            ))}
          </View>
        </View>
        <View style={[styles.actions, isTwoColumns && styles.column]}>
          <Button icon={Plus} label="Add server" onPress={onAddServer} />
          <Button label="Try demo" onPress={onTryDemo} variant="secondary" />
          <Text variant="caption" tone="tertiary" style={styles.disclaimer}>
            An unofficial client, not affiliated with LibreChat.
          </Text>
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACING.lg,
    justifyContent: 'center',
    maxWidth: 468,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    width: '100%',
  },
  twoColumnContent: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xl, maxWidth: 740 },
  column: { flex: 1 },
  introduction: { flexGrow: 1, gap: SPACING.lg, justifyContent: 'center' },
  tabletIntroduction: { flexGrow: 0, paddingBottom: SPACING.lg },
  brand: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  headline: { maxWidth: 340 },
  highlights: { gap: SPACING.md },
  highlight: { flexDirection: 'row', gap: 14 },
  actions: { gap: SPACING.sm },
  disclaimer: { paddingVertical: SPACING.xs, textAlign: 'center' },
})
