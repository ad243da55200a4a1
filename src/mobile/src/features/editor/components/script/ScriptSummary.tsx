import Play from 'lucide-react-native/icons/play'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { OfflineBanner } from '@/components/OfflineBanner'
import { spacing } from '@/components/theme'
import { formatClockTime } from '@/utils/formatTime'
import type { AdDraft } from '../../hooks/useAdDraft'
import { convertFramesToMs } from '../../timeline/frames'

type ScriptSummaryProps = {
  draft: AdDraft
  onWatch: () => void
  onOpenEditor: () => void
}

export function ScriptSummary({
  draft,
  onWatch,
  onOpenEditor,
}: ScriptSummaryProps) {
  const { t } = useTranslation(['editor', 'projects'])
  const { ad, schedule } = draft
  const hasLines = schedule.lines.length > 0
  return (
    <>
      <OfflineBanner message={t('offline')} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading">
            {ad.angle ? t(`projects:angles.${ad.angle}`) : ad.product_name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" isTabular>
            {t('review.summary', {
              duration: formatClockTime(convertFramesToMs(schedule.frameCount)),
              voice: ad.voice.name,
            })}
          </AppText>
        </View>
        <Button
          label={t('review.watch')}
          icon={Play}
          isIconFilled
          variant="secondary"
          size="small"
          onPress={onWatch}
        />
      </View>
      {draft.isVoiceDeleted && (
        <Banner
          message={t('line.voiceDeleted')}
          action={{ label: t('review.openEditor'), onPress: onOpenEditor }}
        />
      )}
      {hasLines && draft.timeline.is_voiceover_muted && (
        <Banner tone="info" icon={VolumeX} message={t('review.muted')} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  text: { flex: 1 },
})
