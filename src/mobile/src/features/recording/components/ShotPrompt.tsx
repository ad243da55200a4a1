import SkipForward from 'lucide-react-native/icons/skip-forward'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { darkColors, radius, spacing } from '@/components/theme'
import { type ShotList, SHOTS } from '../hooks/useShotList'

type ShotPromptProps = {
  shotList: ShotList
  canSkip: boolean
}

export function ShotPrompt({
  shotList: { shot, skipShot },
  canSkip,
}: ShotPromptProps) {
  const { t } = useTranslation('recording')
  const textKey = shot ? (`shots.${shot}` as const) : 'shotList.complete'
  const caption = shot
    ? t('shotList.position', {
        shotNumber: SHOTS.indexOf(shot) + 1,
        shotCount: SHOTS.length,
      })
    : t('shotList.complete.caption')

  return (
    <View style={styles.card}>
      <View aria-live="polite" style={styles.text}>
        <AppText variant="label" color="accent">
          {caption}
        </AppText>
        <AppText variant="heading" role="heading" color="onScrim">
          {t(`${textKey}.title`)}
        </AppText>
        <AppText variant="secondary">{t(`${textKey}.hint`)}</AppText>
      </View>
      {shot && canSkip && (
        <IconButton
          icon={SkipForward}
          label={t('shotList.skip')}
          onPress={() => skipShot(shot)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: darkColors.scrim,
  },
  text: { flex: 1, gap: 2 },
})
