import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { requestNextPage } from '@/api/pagination'
import { ErrorState } from '@/components/ErrorState'
import { LoadingLabel } from '@/components/LoadingLabel'
import { Skeleton } from '@/components/Skeleton'
import { spacing } from '@/components/theme'
import { COLUMN_COUNT, gridStyles } from './gridStyles'

const SKELETON_ROW_COUNT = 4

type MediaGridProps<Item> = FlashListProps<Item> & {
  /** The paged query behind `data`. */
  query: UseInfiniteQueryResult<unknown>
  emptyState: ReactNode
  /** Is drawn above the skeleton of the first page. */
  skeletonHeader?: ReactNode
}

/** A paged grid with its loading, error and empty states. */
export function MediaGrid<Item>({
  query,
  emptyState,
  skeletonHeader,
  ...listProps
}: MediaGridProps<Item>) {
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom
  if (!listProps.data) {
    // The photo library also loads offline, where only server queries pause.
    const isLoading = !query.isPaused && !query.isError
    return (
      <View style={[styles.fallback, gridStyles.content]}>
        {isLoading ? (
          <>
            {skeletonHeader}
            <GridSkeleton rowCount={SKELETON_ROW_COUNT} />
          </>
        ) : (
          <ErrorState error={query.error} onRetry={query.refetch} />
        )}
      </View>
    )
  }
  if (listProps.data.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>{emptyState}</ScrollView>
    )
  }
  return (
    <FlashList
      numColumns={COLUMN_COUNT}
      contentContainerStyle={[gridStyles.content, { paddingBottom }]}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      onEndReached={() => requestNextPage(query)}
      ListFooterComponent={
        query.isFetchingNextPage ? <GridSkeleton rowCount={1} /> : null
      }
      {...listProps}
    />
  )
}

function GridSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: rowCount * COLUMN_COUNT }, (_, index) => (
        <View key={index} style={[gridStyles.cell, styles.skeletonCell]}>
          <Skeleton style={gridStyles.picture} />
        </View>
      ))}
      <LoadingLabel />
    </View>
  )
}

const styles = StyleSheet.create({
  fallback: { flex: 1, overflow: 'hidden' },
  empty: { flexGrow: 1, paddingHorizontal: spacing.lg },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '33.3%' },
})
