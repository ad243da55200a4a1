import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Ad } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { useAppNavigation } from '@/navigation/useAppNavigation'

type AdFallbackProps = { query: UseQueryResult<Ad>; skeleton: ReactNode }

/** Shown for an ad that has not loaded or has no timeline to edit yet. */
export function AdFallback({ query, skeleton }: AdFallbackProps) {
  const { t } = useTranslation('editor')
  const navigation = useAppNavigation()
  if (!query.data) {
    return <QueryFallback query={query} skeleton={skeleton} />
  }
  const projectId = query.data.project_id
  return (
    <EmptyState
      illustration="timeline"
      title={t('notReady.title')}
      message={t('notReady.message')}
    >
      <Button
        label={t('notReady.action')}
        variant="secondary"
        size="small"
        onPress={() =>
          navigation.navigate('Project', { projectId }, { pop: true })
        }
      />
    </EmptyState>
  )
}
