import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { AdSummary } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { RemoteImage } from '@/components/RemoteImage'
import { Skeleton } from '@/components/Skeleton'
import { radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatClockTime } from '@/utils/formatTime'
import { isAdRunning } from '../utils/adStatus'
import { AdFailure } from './AdFailure'
import { AdProgress } from './AdProgress'
import { ReadyAdActions } from './ReadyAdActions'

type AdCardProps = { ad: AdSummary; retryCredits: number }

export function AdCard({ ad, retryCredits }: AdCardProps) {
  const { t } = useTranslation('projects')
  const name = t('adName', { number: ad.index + 1 })
  const details = [
    ad.angle ? t(`angles.${ad.angle}`) : name,
    ad.duration_ms && formatClockTime(ad.duration_ms),
  ]

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <AdThumbnail ad={ad} />
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
          {ad.hook ? (
            <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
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
  )
}

function AdThumbnail({ ad }: { ad: AdSummary }) {
  const { t } = useTranslation('projects')
  const colors = useColors()
  const navigation = useAppNavigation()
  if (!ad.video_url) {
    return <RemoteImage url={ad.thumbnail_url} style={styles.thumbnail} />
  }
  return (
    <Touchable
      aria-label={t('watch')}
      onPress={() => navigation.navigate('Finish', { adId: ad.id })}
      style={styles.watchButton}
    >
      <RemoteImage url={ad.thumbnail_url} style={styles.thumbnail}>
        <View style={[styles.playIcon, { backgroundColor: colors.backdrop }]}>
          <Play size={14} color={colors.onScrim} fill={colors.onScrim} />
        </View>
      </RemoteImage>
    </Touchable>
  )
}

export function AdCardsSkeleton() {
  return [0, 1, 2].map((index) => (
    <Skeleton key={index} style={styles.cardSkeleton} />
  ))
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  thumbnail: {
    width: 62,
    minHeight: 110,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
  },
  watchButton: { flexDirection: 'row' },
  playIcon: { padding: spacing.sm, borderRadius: radius.pill },
  body: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { gap: 2 },
  hookSkeleton: { width: '75%', height: 16, marginTop: 2 },
  cardSkeleton: { height: 128 },
})
