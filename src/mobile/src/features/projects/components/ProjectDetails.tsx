import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Project } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/components/theme'
import { ReplaceDraftSheet } from '@/features/create/components/ReplaceDraftSheet'
import { useRepeatProject } from '@/features/create/hooks/useRepeatProject'
import { BatchSaveSheet } from '@/features/export/components/BatchSaveSheet'
import { useBatchSave } from '@/features/export/hooks/useBatchSave'
import { isAwaitingReview, isProjectRunning } from '../utils/adStatus'
import { AdCard } from './AdCard'
import { BatchActions, MIN_BATCH_SIZE } from './BatchActions'
import { DeleteProjectSheet } from './DeleteProjectSheet'
import { ProjectMenuSheet } from './ProjectMenuSheet'
import { ProjectNotice } from './ProjectNotice'

export function ProjectDetails({ project }: { project: Project }) {
  const { t } = useTranslation('projects')
  const { repeatProject, isPending, sheetProps } = useRepeatProject(project)
  const [sheetName, setSheetName] = useState<'menu' | 'delete' | null>(null)
  const batchSave = useBatchSave(project)
  const exportableAdCount = batchSave.exportableAds.length
  const unreviewedAds = project.ads.filter(isAwaitingReview)
  const hasBatchActions =
    unreviewedAds.length >= MIN_BATCH_SIZE ||
    exportableAdCount >= MIN_BATCH_SIZE
  const repeatButton = !isProjectRunning(project) && (
    <Button
      label={t('makeMore')}
      icon={Sparkles}
      variant="secondary"
      onPress={repeatProject}
      isLoading={isPending}
      requiresNetwork
    />
  )

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={project.product_name}
          trailing={
            <IconButton
              icon={Ellipsis}
              label={t('menu.open')}
              onPress={() => setSheetName('menu')}
            />
          }
        />
      }
      footer={
        hasBatchActions ? (
          <BatchActions
            unreviewedAds={unreviewedAds}
            exportableAdCount={exportableAdCount}
            isSaving={batchSave.isSaving}
            onSave={batchSave.startSave}
          />
        ) : (
          repeatButton
        )
      }
    >
      <OfflineBanner message={t('notice.offline')} />
      <ProjectNotice project={project} />
      {project.ads.map((ad) => (
        <AdCard key={ad.id} ad={ad} retryCredits={project.retry_credits} />
      ))}
      {hasBatchActions && repeatButton}
      <BatchSaveSheet {...batchSave.sheetProps} />
      <ProjectMenuSheet
        productName={project.product_name}
        isVisible={sheetName === 'menu'}
        onRepeat={repeatProject}
        onDelete={() => setSheetName('delete')}
        onClose={() => setSheetName(null)}
      />
      <DeleteProjectSheet
        project={project}
        isVisible={sheetName === 'delete'}
        onClose={() => setSheetName(null)}
      />
      <ReplaceDraftSheet {...sheetProps} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
})
