import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from './theme'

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
  const sideStyle = [styles.side, Boolean(trailing) && styles.wideSide]
  return (
    <View style={styles.header}>
      <View style={title ? sideStyle : undefined}>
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
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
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
  side: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  wideSide: { minWidth: 80 },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
})
