import { useState } from 'react'
import { useServices } from '@/services/ServicesContext'

export type Selection<Item> = {
  /** In the order of selection. */
  items: Item[]
  ids: string[]
  toggleItem: (item: Item) => void
  clearItems: () => void
}

type SelectionLimit = { maxCount: number; onExceeded: () => void }

export function useSelection<Item extends { id: string }>(
  limit?: SelectionLimit
): Selection<Item> {
  const { haptics } = useServices()
  const [items, setItems] = useState<Item[]>([])
  const ids = items.map((item) => item.id)

  function toggleItem(item: Item): void {
    haptics.trigger('selection')
    if (ids.includes(item.id)) {
      setItems(items.filter(({ id }) => id !== item.id))
    } else if (limit && items.length >= limit.maxCount) {
      limit.onExceeded()
    } else {
      setItems([...items, item])
    }
  }

  return { items, ids, toggleItem, clearItems: () => setItems([]) }
}
