import { createStore, get, set, update } from 'idb-keyval'
import type { Unsubscribe } from '@/services/types'
import { type MediaProbe, probeMedia } from './probeMedia'

/** The phone's media outside app storage, shared with the panel. */
export type CollectionName =
  'added' | 'saved' | 'shared' | 'cameraInput' | 'microphoneInput'

export interface MediaItem extends MediaProbe {
  id: string
  fileName: string
  blob: Blob
}

const CHANNEL_NAME = 'hookline-media'
const store = createStore(CHANNEL_NAME, 'collections')
const channel = new BroadcastChannel(CHANNEL_NAME)

export async function createMediaItem(
  blob: Blob,
  fileName: string
): Promise<MediaItem> {
  return {
    id: crypto.randomUUID(),
    fileName,
    blob,
    ...(await probeMedia(blob)),
  }
}

export async function listMediaItems(
  collection: CollectionName
): Promise<MediaItem[]> {
  return (await get<MediaItem[]>(collection, store)) ?? []
}

export async function addMediaItem(
  collection: CollectionName,
  blob: Blob,
  fileName: string
): Promise<void> {
  const item = await createMediaItem(blob, fileName)
  await update<MediaItem[]>(collection, (items = []) => [item, ...items], store)
  channel.postMessage(collection)
}

export async function addMediaFiles(
  collection: CollectionName,
  files: File[]
): Promise<void> {
  for (const file of files) {
    await addMediaItem(collection, file, file.name)
  }
}

export async function clearMediaItems(
  collection: CollectionName
): Promise<void> {
  await set(collection, [], store)
  channel.postMessage(collection)
}

export function subscribeToMedia(listener: () => void): Unsubscribe {
  const receiver = new BroadcastChannel(CHANNEL_NAME)
  receiver.onmessage = () => listener()
  return () => receiver.close()
}
