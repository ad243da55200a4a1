import { groupBy } from 'es-toolkit'
import type { Clip } from '@/api/generated/model'

type HeaderItem = {
  type: 'header'
  key: string
  productName: string
  clipCount: number
  /** False when the next page may hold more clips of this product. */
  isCountFinal: boolean
}

export type GridItem = HeaderItem | { type: 'clip'; key: string; clip: Clip }

/** Inserts a header before each product's clips, which the server lists together. */
export function buildGridItems(
  clips: Clip[],
  hasNextPage: boolean
): GridItem[] {
  const groups = Object.values(groupBy(clips, (clip) => clip.product_id))
  return groups.flatMap((group, groupIndex): GridItem[] => [
    {
      type: 'header',
      key: group[0].product_id,
      productName: group[0].product_name,
      clipCount: group.length,
      isCountFinal: !hasNextPage || groupIndex < groups.length - 1,
    },
    ...group.map((clip): GridItem => ({ type: 'clip', key: clip.id, clip })),
  ])
}
