import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Project } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { RemoteImage } from '@/components/RemoteImage'
import { Skeleton } from '@/components/Skeleton'
import { radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatRelativeDate } from '@/utils/formatTime'
import { ProjectStatusBadge } from './ProjectStatusBadge'

/** Half the gap between two columns. */
export const TILE_MARGIN = 6

export function ProjectTile({ project }: { project: Project }) {
  const { t } = useTranslation('projects')
  const navigation = useAppNavigation()
  return (
    <Touchable
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
      style={styles.tile}
    >
      <RemoteImage url={project.thumbnail_url} style={styles.thumbnail}>
        <View style={styles.badge}>
          <ProjectStatusBadge project={project} />
        </View>
      </RemoteImage>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {project.product_name}
      </AppText>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        {t('home.tileDetail', {
          count: project.ads.length,
          date: formatRelativeDate(project.created_at),
        })}
      </AppText>
    </Touchable>
  )
}

export function ProjectGridSkeleton() {
  return (
    <View style={styles.skeletonGrid}>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} style={[styles.tile, styles.skeletonTile]}>
          <Skeleton style={styles.thumbnail} />
          <Skeleton style={styles.skeletonText} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: TILE_MARGIN, paddingBottom: spacing.lg },
  thumbnail: {
    aspectRatio: 4 / 5,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
  },
  // The top of the thumbnail shows the ad's hook.
  badge: { flexDirection: 'row', marginTop: 'auto', padding: spacing.sm },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonTile: { width: '50%' },
  skeletonText: { width: '70%', height: 16, marginBottom: 22 },
})
