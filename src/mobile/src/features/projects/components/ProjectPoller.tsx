import { useQueries } from '@tanstack/react-query'
import { getProjectQueryOptions } from '../api/projectDetail'
import { useRunningProjects } from '../hooks/useProjects'

/** Keeps every running project current, whichever screen is open. */
export function ProjectPoller() {
  const projects = useRunningProjects()
  useQueries({ queries: projects.map(({ id }) => getProjectQueryOptions(id)) })
  return null
}
