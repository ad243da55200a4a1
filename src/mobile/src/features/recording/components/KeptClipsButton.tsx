import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '@/components/Badge'
import { RemoteImage } from '@/components/RemoteImage'
import { darkColors, MIN_TOUCH_SIZE, radius, spacing } from '@/components/theme'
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
  const { t } = useTranslation('recording')
  return (
    <Touchable
      aria-label={t('doneWithClips', { count: clipCount })}
      onPress={() => onPress()}
    >
      <RemoteImage url={thumbnailUrl} style={styles.thumbnail} />
      <Badge label={String(clipCount)} tone="accent" style={styles.count} />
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
  count: { position: 'absolute', top: -spacing.md, right: -spacing.md },
})
