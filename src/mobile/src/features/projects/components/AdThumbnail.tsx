import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { AdSummary } from '@/api/generated/model'
import { FadeIn } from '@/components/FadeIn'
import { RemoteImage } from '@/components/RemoteImage'
import { radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** An ad's picture, which opens Finish once the ad has a video. */
export function AdThumbnail({ ad }: { ad: AdSummary }) {
  const { t } = useTranslation('projects')
  const colors = useColors()
  const navigation = useAppNavigation()
  return (
    <RemoteImage url={ad.thumbnail_url} style={styles.thumbnail}>
      {ad.video_url ? (
        <Touchable
          aria-label={t('watch')}
          onPress={() => navigation.navigate('Finish', { adId: ad.id })}
          style={styles.watchButton}
        >
          <FadeIn
            variant="zoom"
            style={[styles.playIcon, { backgroundColor: colors.backdrop }]}
          >
            <Play size={14} color={colors.onScrim} fill={colors.onScrim} />
          </FadeIn>
        </Touchable>
      ) : null}
    </RemoteImage>
  )
}

const styles = StyleSheet.create({
  thumbnail: { width: 62, minHeight: 110, borderRadius: radius.thumbnail },
  watchButton: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playIcon: { padding: spacing.sm, borderRadius: radius.pill },
})
