import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/components/theme'
import { LimitedAccessBanner } from '@/features/clips/components/LimitedAccessBanner'
import { MediaGrid } from '@/features/clips/components/MediaGrid'
import { MediaTile } from '@/features/clips/components/MediaTile'
import { useLibraryAssets } from '@/features/clips/hooks/useLibraryAssets'
import { AddClipsButton } from '@/features/create/components/AddClipsButton'
import { addImportedClips } from '@/features/create/draftClipActions'
import { useDraft } from '@/features/create/draftStore'
import { useClipSelection } from '@/features/create/hooks/useClipSelection'
import {
  findViolatedLimit,
  getDisplayLimits,
} from '@/features/create/utils/clipLimits'
import { PermissionBanner } from '@/features/permissions/components/PermissionBanner'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { AssetThumbnail } from '@/features/uploads/components/AssetThumbnail'
import type { ScreenProps } from '@/navigation/types'
import { useServices } from '@/services/ServicesContext'
import type { LibraryVideo } from '@/services/types'

export function ImportClipsScreen({ navigation }: ScreenProps<'ImportClips'>) {
  const { t } = useTranslation(['create', 'clips'])
  const { limits } = useConfig()
  const { photoLibrary } = useServices()
  const { isGranted, isDenied } = usePermission('photoLibrary')
  const query = useLibraryAssets('videos', photoLibrary.listVideos, isGranted)
  const draftClips = useDraft((draft) => draft.clips)
  const selection = useClipSelection<LibraryVideo>()
  const displayLimits = getDisplayLimits(limits)
  const isEmpty = isDenied || query.data?.length === 0

  function getDisabledReason(video: LibraryVideo): string | undefined {
    if (draftClips.some((clip) => clip.assetId === video.id)) {
      return t('clips:alreadyAdded')
    }
    const limit = findViolatedLimit(video, limits)
    return limit ? t(`import.reason.${limit}`, displayLimits) : undefined
  }

  function renderVideo({ item: video }: { item: LibraryVideo }) {
    return (
      <MediaTile
        name={video.fileName ?? t('import.unnamedVideo')}
        durationMs={video.durationMs}
        selectionIndex={selection.ids.indexOf(video.id)}
        disabledReason={getDisabledReason(video)}
        onPress={() => selection.toggleItem(video)}
      >
        <AssetThumbnail asset={video} style={StyleSheet.absoluteFill} />
      </MediaTile>
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('import.title')} leading="close" />}
      footer={
        !isEmpty && (
          <>
            <AppText variant="secondary" color="textSecondary" align="center">
              {t('import.limits', displayLimits)}
            </AppText>
            <AddClipsButton
              clipCount={selection.items.length}
              onAdd={() => addImportedClips(selection.items)}
            />
          </>
        )
      }
    >
      <PermissionBanner permission="photoLibrary" style={styles.banner} />
      <LimitedAccessBanner />
      {isDenied ? (
        <EmptyState
          illustration="photoLibrary"
          badgeIcon={Lock}
          title={t('import.denied.title')}
          message={t('import.denied.message')}
        />
      ) : (
        <MediaGrid
          query={query}
          data={query.data}
          keyExtractor={(video) => video.id}
          renderItem={renderVideo}
          emptyState={
            <EmptyState
              illustration="photoLibrary"
              title={t('import.empty.title')}
              message={t('import.empty.message')}
            >
              <Button
                label={t('import.empty.action')}
                variant="secondary"
                size="small"
                onPress={navigation.goBack}
              />
            </EmptyState>
          }
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg },
})
