import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { hasErrorCode } from '@/api/ApiError'
import type { Project } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { OfflineBanner } from '@/components/OfflineBanner'
import { QueryFallback } from '@/components/QueryFallback'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/components/theme'
import { ReplaceDraftSheet } from '@/features/create/components/ReplaceDraftSheet'
import { useRepeatProject } from '@/features/create/hooks/useRepeatProject'
import { AdCard, AdCardsSkeleton } from '@/features/projects/components/AdCard'
import { DeleteProjectSheet } from '@/features/projects/components/DeleteProjectSheet'
import { ProjectMenuSheet } from '@/features/projects/components/ProjectMenuSheet'
import { ProjectNotice } from '@/features/projects/components/ProjectNotice'
import { useProject } from '@/features/projects/hooks/useProject'
import { isProjectRunning } from '@/features/projects/utils/adStatus'
import type { ScreenProps } from '@/navigation/types'

export function ProjectScreen({ route }: ScreenProps<'Project'>) {
  const query = useProject(route.params.projectId)
  if (query.data && !hasErrorCode(query.error, 'not_found')) {
    return <ProjectDetails project={query.data} />
  }
  return (
    <Screen header={<ScreenHeader />}>
      <QueryFallback query={query} skeleton={<AdCardsSkeleton />} />
    </Screen>
  )
}

function ProjectDetails({ project }: { project: Project }) {
  const { t } = useTranslation('projects')
  const { repeatProject, isPending, sheetProps } = useRepeatProject(project)
  const [sheetName, setSheetName] = useState<'menu' | 'delete' | null>(null)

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
        !isProjectRunning(project) && (
          <Button
            label={t('makeMore')}
            icon={Sparkles}
            variant="secondary"
            onPress={repeatProject}
            isLoading={isPending}
            requiresNetwork
          />
        )
      }
    >
      <OfflineBanner message={t('notice.offline')} />
      <ProjectNotice project={project} />
      {project.ads.map((ad) => (
        <AdCard key={ad.id} ad={ad} retryCredits={project.retry_credits} />
      ))}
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
