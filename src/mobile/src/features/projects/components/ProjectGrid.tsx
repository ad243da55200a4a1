import { FlashList } from '@shopify/flash-list'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { requestNextPage } from '@/api/pagination'
import { invalidateUrls } from '@/api/queryClient'
import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { SectionHeader } from '@/components/SectionHeader'
import { Spinner } from '@/components/Spinner'
import { spacing } from '@/components/theme'
import { usePullToRefresh } from '@/components/usePullToRefresh'
import { truncateProjectPages } from '../api/projectList'
import { useProjects } from '../hooks/useProjects'
import { ProjectGridSkeleton, ProjectTile, TILE_MARGIN } from './ProjectTile'

/** The paged list of projects. `children` scroll with it, above the first row. */
export function ProjectGrid({ children }: PropsWithChildren) {
  const { t } = useTranslation('projects')
  const query = useProjects()
  const refreshProps = usePullToRefresh(() =>
    invalidateUrls('/projects', '/account')
  )
  const hasRows = Boolean(query.data?.length) || query.isLoading

  return (
    <FlashList
      data={query.data}
      numColumns={2}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => <ProjectTile project={item} />}
      onStartReached={truncateProjectPages}
      onEndReached={() => requestNextPage(query)}
      onEndReachedThreshold={2}
      {...refreshProps}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {hasRows && (
            <SectionHeader
              variant="title"
              title={t('home.projects')}
              style={styles.title}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            illustration="ads"
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ProjectGridSkeleton />} />
        )
      }
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg - TILE_MARGIN },
  header: {
    gap: spacing.md,
    paddingHorizontal: TILE_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  title: { marginTop: spacing.xs },
})
