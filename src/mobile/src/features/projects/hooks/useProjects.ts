import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import type { Project } from '@/api/generated/model'
import { flattenPages } from '@/api/pagination'
import { projectListQueryOptions } from '../api/projectList'
import { isProjectRunning } from '../utils/adStatus'

export function useProjects(): UseInfiniteQueryResult<Project[]> {
  return useInfiniteQuery({ ...projectListQueryOptions, select: flattenPages })
}

export function useRunningProjects(): Project[] {
  return useProjects().data?.filter(isProjectRunning) ?? []
}
