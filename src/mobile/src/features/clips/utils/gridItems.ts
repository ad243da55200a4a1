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
  const items: GridItem[] = []
  let header: HeaderItem | undefined
  for (const clip of clips) {
    if (header?.key !== clip.product_id) {
      header = {
        type: 'header',
        key: clip.product_id,
        productName: clip.product_name,
        clipCount: 0,
        isCountFinal:
          !hasNextPage || clip.product_id !== clips.at(-1)?.product_id,
      }
      items.push(header)
    }
    header.clipCount += 1
    items.push({ type: 'clip', key: clip.id, clip })
  }
  return items
}
