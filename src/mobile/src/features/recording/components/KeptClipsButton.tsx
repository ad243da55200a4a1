import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { RemoteImage } from '@/components/RemoteImage'
import {
  darkColors,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '@/components/theme'
import { Touchable } from '@/components/Touchable'

type KeptClipsButtonProps = {
  clipCount: number
  thumbnailUrl: string | null | undefined
  onPress: () => void
}

export function KeptClipsButton({
  clipCount,
  thumbnailUrl,
  onPress,
}: KeptClipsButtonProps) {
  const { t } = useTranslation(['recording', 'common'])
  return (
    <Touchable
      aria-label={t('doneWithClips', { count: clipCount })}
      onPress={() => onPress()}
    >
      <RemoteImage
        url={thumbnailUrl}
        placeholderIcon={Check}
        style={styles.thumbnail}
      />
      <Badge label={String(clipCount)} tone="accent" style={styles.count} />
      <AppText
        variant="label"
        color="onScrim"
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {t('common:done')}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 2,
    borderColor: darkColors.onScrim,
    borderRadius: radius.thumbnail,
  },
  label: {
    position: 'absolute',
    top: MIN_TOUCH_SIZE + spacing.xs,
    width: '100%',
  },
  count: { position: 'absolute', top: -spacing.md, right: -spacing.md },
})
