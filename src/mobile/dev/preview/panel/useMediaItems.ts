import { useEffect, useState } from 'react'
import {
  type CollectionName,
  listMediaItems,
  type MediaItem,
  subscribeToMedia,
} from '../services/mediaCollections'

export function useMediaItems(collection: CollectionName): MediaItem[] {
  const [items, setItems] = useState<MediaItem[]>([])
  useEffect(() => {
    const loadItems = () => void listMediaItems(collection).then(setItems)
    loadItems()
    return subscribeToMedia(loadItems)
  }, [collection])
  return items
}
