import { useState } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { RemoteImage } from '@/components/RemoteImage'
import { AssetThumbnail } from '@/features/uploads/components/AssetThumbnail'
import type { FootageItem } from '../utils/footage'

type FootageThumbnailProps = { item: FootageItem; style?: StyleProp<ViewStyle> }

/** The server's thumbnail of a clip, or the photo library's until that exists. */
export function FootageThumbnail({ item, style }: FootageThumbnailProps) {
  // The upload leaves the queue before the server has made its thumbnail.
  const [asset] = useState(item.upload?.asset ?? null)
  const url = item.clip?.thumbnail_url
  if (url) {
    return <RemoteImage url={url} style={style} />
  }
  return asset?.thumbnailUri ? (
    <AssetThumbnail asset={asset} style={style} />
  ) : null
}
