import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { MAX_CONTROL_FONT_SCALE, spacing } from './theme'

type ScreenHeaderProps = {
  title?: string
  leading?: 'back' | 'close'
  /** Defaults to going back one screen. */
  onLeadingPress?: () => void
  trailing?: ReactNode
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.header}>
      <View style={title ? styles.side : undefined}>
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(leading)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: 80, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
})
