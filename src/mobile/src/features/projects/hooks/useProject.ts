import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Project } from '@/api/generated/model'
import { getProjectQueryOptions } from '../api/projectDetail'

export function useProject(projectId: string): UseQueryResult<Project> {
  return useQuery(getProjectQueryOptions(projectId))
}
