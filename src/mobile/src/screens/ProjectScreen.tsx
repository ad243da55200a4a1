import { hasErrorCode } from '@/api/ApiError'
import { QueryFallback } from '@/components/QueryFallback'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ProjectDetails } from '@/features/projects/components/ProjectDetails'
import { ProjectSkeleton } from '@/features/projects/components/ProjectSkeleton'
import { useProject } from '@/features/projects/hooks/useProject'
import type { ScreenProps } from '@/navigation/types'

export function ProjectScreen({ route }: ScreenProps<'Project'>) {
  const query = useProject(route.params.projectId)
  if (query.data && !hasErrorCode(query.error, 'not_found')) {
    return <ProjectDetails project={query.data} />
  }
  return (
    <Screen header={<ScreenHeader />}>
      <QueryFallback query={query} skeleton={<ProjectSkeleton />} />
    </Screen>
  )
}
