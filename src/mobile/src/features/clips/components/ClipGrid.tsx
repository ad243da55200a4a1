import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Clip } from '@/api/generated/model'
import { RemoteImage } from '@/components/RemoteImage'
import { SectionHeader } from '@/components/SectionHeader'
import { Skeleton } from '@/components/Skeleton'
import { useUnsentLabels } from '../clipLabelStore'
import { buildGridItems, type GridItem } from '../utils/gridItems'
import { COLUMN_COUNT, gridStyles } from './gridStyles'
import { MediaGrid } from './MediaGrid'
import { MediaTile } from './MediaTile'

export type ClipGridProps = {
  query: UseInfiniteQueryResult<Clip[]>
  emptyState: ReactNode
  onPressClip: (clip: Clip) => void
  /** When defined, the tiles are checkboxes, numbered in this order. */
  selectedClipIds?: string[]
  /** Clips that are marked as already added and cannot be pressed. */
  addedClipIds?: string[]
}

function setColumnSpan(layout: { span?: number }, item: GridItem): void {
  layout.span = item.type === 'header' ? COLUMN_COUNT : 1
}

/** The clips of `query`, under a header for each product. */
export function ClipGrid({
  query,
  emptyState,
  onPressClip,
  selectedClipIds,
  addedClipIds,
}: ClipGridProps) {
  const { t } = useTranslation('clips')
  const unsentLabels = useUnsentLabels()
  const { data: clips, hasNextPage } = query
  const items = useMemo(
    () => clips && buildGridItems(clips, hasNextPage),
    [clips, hasNextPage]
  )

  function renderItem({ item }: { item: GridItem }) {
    if (item.type === 'header') {
      const countKey = item.isCountFinal ? 'clipCount' : 'minimumClipCount'
      return (
        <SectionHeader
          title={item.productName}
          detail={t(countKey, { count: item.clipCount })}
          style={gridStyles.fullWidthRow}
        />
      )
    }
    const { clip } = item
    const label = unsentLabels[clip.id] ?? clip.label
    return (
      <MediaTile
        name={label || t('unnamedClip')}
        caption={label}
        durationMs={clip.duration_ms}
        selectionIndex={selectedClipIds?.indexOf(clip.id)}
        disabledReason={
          addedClipIds?.includes(clip.id) ? t('alreadyAdded') : undefined
        }
        onPress={() => onPressClip(clip)}
      >
        <RemoteImage url={clip.thumbnail_url} style={StyleSheet.absoluteFill} />
      </MediaTile>
    )
  }

  return (
    <MediaGrid
      query={query}
      data={items}
      emptyState={emptyState}
      skeletonHeader={
        <View style={gridStyles.fullWidthRow}>
          <Skeleton style={styles.skeletonTitle} />
        </View>
      }
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      overrideItemLayout={setColumnSpan}
    />
  )
}

const styles = StyleSheet.create({
  skeletonTitle: { width: 140, height: 22 },
})
