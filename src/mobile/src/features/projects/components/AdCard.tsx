import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { AdSummary } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { Skeleton } from '@/components/Skeleton'
import { spacing } from '@/components/theme'
import { formatClockTime } from '@/utils/formatTime'
import { isAdRunning } from '../utils/adStatus'
import { AdFailure } from './AdFailure'
import { AdProgress } from './AdProgress'
import { AdThumbnail } from './AdThumbnail'
import { ReadyAdActions } from './ReadyAdActions'
import { ReadyHighlight } from './ReadyHighlight'

type AdCardProps = { ad: AdSummary; retryCredits: number }

export function AdCard({ ad, retryCredits }: AdCardProps) {
  const { t } = useTranslation('projects')
  const name = t('adName', { number: ad.index + 1 })
  const details = [
    ad.angle ? t(`angles.${ad.angle}`) : name,
    ad.duration_ms && formatClockTime(ad.duration_ms),
  ]

  return (
    <ReadyHighlight renderVersion={ad.render_version}>
      <Card role="group" aria-label={name} style={styles.card}>
        <AdThumbnail ad={ad} />
        <View style={styles.body}>
          <View style={styles.text}>
            <AppText variant="secondary" color="textSecondary">
              {details.filter(Boolean).join(' · ')}
            </AppText>
            {ad.hook ? (
              <AppText role="heading" variant="bodyStrong" numberOfLines={3}>
                {ad.hook}
              </AppText>
            ) : null}
            {!ad.hook && isAdRunning(ad) && (
              <Skeleton style={styles.hookSkeleton} />
            )}
          </View>
          {isAdRunning(ad) && <AdProgress ad={ad} />}
          {ad.state === 'ready' && <ReadyAdActions ad={ad} />}
          {ad.state === 'failed' && (
            <AdFailure ad={ad} retryCredits={retryCredits} />
          )}
        </View>
      </Card>
    </ReadyHighlight>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  body: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { gap: 2 },
  hookSkeleton: { width: '75%', height: 16, marginTop: 2 },
})
